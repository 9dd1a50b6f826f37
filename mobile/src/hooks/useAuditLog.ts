import * as AuditService from '@/services/AuditService'
import type { ListAuditLogData, ListAuditLogResponse } from '@/services/generated'

import { type PagedQuery, usePagedQuery } from './usePagedQuery'

type AuditQuery = PagedQuery<ListAuditLogResponse>

export const useAuditLog = (filters: ListAuditLogData['query']): AuditQuery =>
  usePagedQuery({
    queryKey: ['audit', 'log', filters],
    fetchPage: (cursor) => AuditService.listAuditLog({ ...filters, cursor }),
  })

export const useVehicleHistory = (vehicleId: string): AuditQuery =>
  usePagedQuery({
    queryKey: ['audit', 'vehicle', vehicleId],
    fetchPage: (cursor) => AuditService.listVehicleHistory(vehicleId, cursor),
  })

/** The registrations, gate decisions and fills of one location. */
export const useActivityFeed = (locationId: string): AuditQuery =>
  usePagedQuery({
    queryKey: ['audit', 'activity', locationId],
    fetchPage: (cursor) => AuditService.listActivity({ locationId, cursor }),
    isPersisted: true,
  })
