export * from './font'
export * from './fontconfig'
