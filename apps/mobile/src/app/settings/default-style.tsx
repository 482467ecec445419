export { DefaultStyleScreen as default } from '@/features/subtitle-style/DefaultStyleScreen'
