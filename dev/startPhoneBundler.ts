/** Starts Metro for the production entry, with the API address that a phone on the same network can reach. */
import { execSync } from 'node:child_process'
import { networkInterfaces } from 'node:os'

const getLanAddress = (): string => {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((networkInterface) => networkInterface?.family === 'IPv4' && !networkInterface.internal)
  if (!lanInterface) {
    throw new Error('no external IPv4 interface found; set API_URL')
  }
  return lanInterface.address
}

const apiUrl = process.env.API_URL ?? `http://${getLanAddress()}:8000`
console.log(`API_URL=${apiUrl}`)
execSync('expo start mobile --dev-client', { stdio: 'inherit', env: { ...process.env, API_URL: apiUrl } })
