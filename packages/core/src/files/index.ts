export * from './app-uri'
