import logins from './logins.json'

console.log(`Test logins, password ${logins.password}:\n  ${Object.values(logins.emails).join('\n  ')}`)
