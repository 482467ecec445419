export { FontsScreen as default } from '@/features/fonts/FontsScreen'
