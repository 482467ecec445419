export { generateMediaFixtures as default } from './media-fixtures'
