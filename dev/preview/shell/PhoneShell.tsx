import './shell.css'
import { useFonts } from 'expo-font'
import BatteryFull from 'lucide-react-native/icons/battery-full'
import Wifi from 'lucide-react-native/icons/wifi'
import { INTERFACE_FONTS } from '@/theme/interface-fonts'
import { SwitchPanel } from './SwitchPanel'

/** The iframe gives the app a phone-sized window, which also contains its modals and sheets. */
export function PhoneShell() {
  useFonts(INTERFACE_FONTS)
  return (
    <main className="preview shell">
      <div className="phone">
        <div className="status-bar" aria-hidden>
          <span>9:41</span>
          <Wifi size={17} />
          <BatteryFull size={22} />
        </div>
        <iframe
          title="Subweld"
          src={location.pathname}
          allow="autoplay; clipboard-write; fullscreen"
        />
      </div>
      <SwitchPanel />
    </main>
  )
}
