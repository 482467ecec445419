/**
 * Punctuation, about 1,000 simplified characters and some traditional ones. They are model-labelled
 * as frequent, not counted in a corpus.
 */
const COMMON_CHARACTERS = `
，。！？、：；…—“”（）《》的一是不了在人有我他这个们中来上大为和国地到以说时要就出会可也你对
生能而子那得于着下自之年过发后作里用道行所然家种事成方多经么去法学如都同现当没动面起看定天分还进
好小部其些主样理心她本前开但因只从想实日军者意无力它与长把机十民第公此已工使情明性知全三又关点正
业外将两高间由问很最重并物手应战向头文体政美相见被利什二等产或新己制身果加西斯月话合回特代内信表
化老给世位次度门任常先海通教儿原东声提立及比员解水名真论处走义各入几口认条平系气题活尔更别打女变
四神总何电数安少报才结反受目太量再感建务做接必场件计管期市直德资命山金指克许统区保至队形社便空决
治展马科司五基眼书非则听白却界达光放强即像难且权思王象完设式色路记南品住告类求据程北边死张该交规
万取拉格望觉术领共确传师观清今切院让识候带导争运笑飞风步改收根干造言联持组每济车亲极林服快办议往
元英士证近失转夫令准布始怎呢存未远叫台单影具罗字爱击流备兵连调深商算质团集百需价花党华城石级整府
离况亚请技际约示复病息究线似官火断精满支视消越器容照须九增研写称企八功吗包片史委乎查轻易早曾除农
找装广显吧阿李标谈吃图念六引历首医局突专费号尽另周较注语仅考落青随选列武红响虽推势参希古众构房半
节土投某案黑维革划敌致陈律足态护七兴派孩验责营星够章音跟志底站严巴例防族供效续施留讲型料终答紧黄
绝奇察母京段依批群项故按河米围江织害双境客纪采举杀攻父苏密低朝友诉止细愿千值仍男钱破网热助倒育属
坐帝限船脸职速刻乐否刚威毛状率甚独球般普怕弹校苦创假久错承印晚兰试股拿脑预谁益阳若哪微尼继送急血
惊伤素药适波夜省初喜卫源食险待述陆习置居劳财环排福纳欢雷警获模充负云停木游龙树疑层冷洲冲射略范竟
句室异激汉村哈策演简卡罪判担州静退既衣您宗积余痛检差富灵协角占配征修皮挥胜降阶审沉坚善妈刘读啊超
免压银买皇养伊怀执副乱抗犯追帮宣佛岁航优怪香著田铁控税左右份穿艺背阵草脚概恶块顿敢守酒岛托央户烈
洋哥索胡款靠评版宝座释景顾弟登货互付伯慢欧换闻危忙核暗姐介坏讨丽良序升监临亮露永呼味野架域沙掉括
舰鱼杂误湾吉减编楚肯测败屋跑梦散温困剑渐封救贵枪缺楼县尚毫移娘朋画班智亦耳恩短掌恐遗固席松秘谢鲁
遇康虑幸均销钟诗藏赶剧票损忽巨炮旧端探湖录叶春乡附吸予礼港雨呀板庭妇归睛饭额含顺输摇招婚脱补谓督
毒油疗旅泽材灭逐莫笔亡鲜词圣择寻厂睡博勒烟授诺伦岸奥唐卖俄炸载洛健堂旁宫喝借君禁阴园谋宋避抓荣姑
孙逃牙束跳顶爸嗯哦喂嘿哎啦嘛歉抱忘迎這個們來為國說時會對過發後裡麼現當沒動還進樣開從實無與長機關
點將兩間問應頭體見話給門兒聲認氣別電聽難覺讓帶車親愛請嗎錢誰歡媽幫謝
`
/** A lone character after a Latin letter is a misread accent. With that letter, it is never common. */
const NON_ASCII_CHARACTER = /[A-Za-z][\u0080-\uFFFF](?![\u0080-\uFFFF])|[\u0080-\uFFFF]/g

/** Returns the fraction of the distinct non-ASCII characters of `text` that are common in Chinese. */
export function getCommonChineseFraction(text: string): number {
  const characters = [...new Set(text.match(NON_ASCII_CHARACTER))]
  const commonCount = characters.filter((character) => COMMON_CHARACTERS.includes(character)).length
  return commonCount / Math.max(1, characters.length)
}
