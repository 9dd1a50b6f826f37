import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

import { getRequestListener } from '@hono/node-server'

import type { ErrorCode } from '@/services/generated'

import { createFakeApp } from '../../../dev/fake/app'
import { FakeStore } from '../../../dev/fake/FakeStore'

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'

interface ReceivedRequest {
  method: string
  path: string
  query: Record<string, string>
  body?: Record<string, unknown>
}

/** Returns the response to send, or null to close the connection without one. */
type Interceptor = (callRoute: () => Promise<Response>) => Promise<Response | null>

/** The in-memory fake on a loopback port, with a request log and fault injection. */
class FakeApi extends FakeStore {
  url = ''
  requests: ReceivedRequest[] = []
  /** While false, each request is logged and its connection is closed before it has any effect. */
  isReachable = true
  private readonly interceptors = new Map<string, Interceptor>()
  private readonly app = createFakeApp(this)
  private readonly server = createServer(
    getRequestListener(async (request, { incoming }) => {
      const response = await this.handleRequest(request)
      if (!response) {
        incoming.socket.destroy()
      }
      return response ?? new Response()
    }),
  )

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening')
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`
  }

  stop() {
    this.server.close().closeAllConnections()
  }

  reset() {
    this.server.closeAllConnections()
    this.interceptors.clear()
    Object.assign(this, new FakeStore(), { requests: [], isReachable: true })
  }

  getRequests(method: Method, path: string) {
    return this.requests.filter((request) => request.method === method && request.path === path)
  }

  stubRoute(method: Method, path: string, { status = 200, body }: { status?: number; body?: unknown }) {
    const headers = { 'Content-Type': 'application/json' }
    this.interceptors.set(`${method} ${path}`, async () => new Response(JSON.stringify(body), { status, headers }))
  }

  stubError(method: Method, path: string, status: number, code: ErrorCode) {
    this.stubRoute(method, path, { status, body: { code, message: code } })
  }

  /** Lets the next request to the route take effect, and discards its response. */
  dropNextResponse(method: Method, path: string) {
    this.interceptors.set(`${method} ${path}`, async (callRoute) => {
      this.restoreRoute(method, path)
      await callRoute()
      return null
    })
  }

  /** Withholds the route's responses until the returned function is called. */
  holdResponses(method: Method, path: string) {
    const release = new AbortController()
    const released = once(release.signal, 'abort')
    this.interceptors.set(`${method} ${path}`, async (callRoute) => {
      const response = await callRoute()
      await released
      return response
    })
    return () => release.abort()
  }

  restoreRoute(method: Method, path: string) {
    this.interceptors.delete(`${method} ${path}`)
  }

  private async handleRequest(request: Request) {
    const { pathname: path, searchParams } = new URL(request.url)
    const isJson = request.headers.get('Content-Type') === 'application/json'
    const body = isJson ? await request.clone().json() : undefined
    this.requests.push({ method: request.method, path, query: Object.fromEntries(searchParams), body })
    if (!this.isReachable) {
      return null
    }
    const callRoute = async () => this.app.fetch(request)
    return this.interceptors.get(`${request.method} ${path}`)?.(callRoute) ?? callRoute()
  }
}

export const fakeApi = new FakeApi()

beforeAll(() => fakeApi.start())
beforeEach(() => fakeApi.reset())
afterAll(() => fakeApi.stop())
