export * from './subtitle-document'
export * from './subtitle-problem'
