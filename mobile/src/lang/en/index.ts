import { accounts } from './accounts'
import { audit } from './audit'
import { auth } from './auth'
import { common } from './common'
import { errors } from './errors'
import { fill } from './fill'
import { gate } from './gate'
import { handovers } from './handovers'
import { locations } from './locations'
import { receipts } from './receipts'
import { registration } from './registration'
import { reports } from './reports'
import { review } from './review'
import { scan } from './scan'
import { tags } from './tags'
import { users } from './users'
import { vehicles } from './vehicles'

export const en = {
  accounts,
  audit,
  auth,
  common,
  errors,
  fill,
  gate,
  handovers,
  locations,
  receipts,
  registration,
  reports,
  review,
  scan,
  tags,
  users,
  vehicles,
}
