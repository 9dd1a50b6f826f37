import { mkdirSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

import { expect } from '@playwright/test'
import * as z from 'zod'

import { MAIL_DIRECTORY } from './servers'

const mailSchema = z.object({ to: z.string(), subject: z.string(), text: z.string(), html: z.string() })

/** Returns the mails that the SMTP stand-in has received for `email`, oldest first. */
export const readMails = (email: string): z.infer<typeof mailSchema>[] => {
  mkdirSync(MAIL_DIRECTORY, { recursive: true })
  return readdirSync(MAIL_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => mailSchema.parse(JSON.parse(readFileSync(path.join(MAIL_DIRECTORY, fileName), 'utf8'))))
    .filter(({ to }) => to === email)
}

const readCodes = (email: string): string[] =>
  readMails(email).flatMap(({ text }) => text.match(/(?<=code is )\d{6}/) ?? [])

/** Runs `requestCode` and returns the sign-in code that arrives for `email` as a result. */
export const receiveCode = async (email: string, requestCode: () => Promise<unknown>): Promise<string> => {
  const previousCount = readCodes(email).length
  await requestCode()
  await expect.poll(() => readCodes(email).length, { intervals: [100] }).toBeGreaterThan(previousCount)
  return readCodes(email).at(-1) ?? ''
}
