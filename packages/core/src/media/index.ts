export * from './media-input'
