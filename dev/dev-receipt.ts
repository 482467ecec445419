import { PREMIUM_PRODUCT_ID, type Receipt } from '@subweld/core/entitlement'
import forge from 'node-forge'

export const DEV_APPLICATION_ID = 'app.subweld.fake'

/** The dev key is public. A production server recognises its fingerprint and refuses to start. */
export const DEV_PRIVATE_KEY_PEM = `-----BEGIN RSA PRIVATE KEY-----
MIICWwIBAAKBgQDLf7Szv7lmN6FYkfcHFL+DwJg7391B2ZD64F+WzrOxa5HHo++o
ZdZh7eoeObA3diyhZG96sOogqgEo9sLorjs0IOSTt3rRCEOFvcQa8OYV3y6ppKPv
mkjzElkv0lJ71SKLoAvkTz4XLcYPaMA8x/ClBbBcNXWC960QBXaMATi4TQIDAQAB
AoGAFVnEv8cx0IOtrflCjb+jiFNApaeLM0l8aJX58XymZcr/dI7Cqkxk/clUcu9i
ia8gZ55+A8VkCyFLFd0t/fOpylJ0CbFgecl3MKQBDr6hSf8Xd9ZKlG2ARzW1xHmu
jC+0cuI1t4b9CTH7CpbJLi9dixyE6S1bK1PG2s/83xJUH5ECQQDlJPks+7VUHHtw
7acqTVj6zKUuLfsU7sq5fov6q6AM/DbIgqjJlYPXY4p2nI9kmIFezR/QU5W2vbdy
q3ocW1vLAkEA41lJn2n9/uA5F5vSpt/mbXy29PS8q+WsODQP1SgOCMJOoxewGmmS
7WJ/hD4AK1vrSCvY+n19TV0BpR9lUjRpRwJADKLTUtW2lCLV885HL6AATiRG35sN
g4P/jecalQIt20l1Q+1gnW0vTgthMVVE2wlF6RJqtLRHR0KDAUHPhAzNrQJAcdtE
cK6PQnaegQFLlMDq0Ig1xCVQ27GQ9zCzgSenJ6HP6gOx8PhQWcwLWnoGcbB9+03i
Q0hXWUgry7sWbf3LfwJAFkOP+qp/WljVpIUC2m9aBoiWNtKYDSxYnhl+Q7FSBKWD
+EmcEQvcmKeghsz9D3Msic1dNUR0yo69NE8FAbV8pQ==
-----END RSA PRIVATE KEY-----`

/** Returns a receipt in Google Play's format. It uses node-forge because Hermes has no Web Crypto. */
export function createDevReceipt(orderNo: string): Receipt {
  const purchaseJson = JSON.stringify({
    orderId: orderNo,
    packageName: DEV_APPLICATION_ID,
    productId: PREMIUM_PRODUCT_ID,
    purchaseTime: Date.now(),
    purchaseState: 0,
  })
  const digest = forge.md.sha1.create().update(purchaseJson, 'utf8')
  const signature = forge.pki.privateKeyFromPem(DEV_PRIVATE_KEY_PEM).sign(digest)
  return { store: 'google', orderNo, purchaseJson, signature: forge.util.encode64(signature) }
}
