export * from './entitlement'
