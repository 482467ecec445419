export * from './stored-record'
