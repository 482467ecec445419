export * from './subtitle-style'
export * from './subtitle-track'
