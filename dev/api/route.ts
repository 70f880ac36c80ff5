import type { ErrorCode, paths, Problem } from '@/types/api.gen';

import type { ApiData } from './apiData';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type Operation<Method extends HttpMethod, Path extends keyof paths> = NonNullable<paths[Path][Method]>;
type Content<Message> = Message extends { content: { 'application/json': infer Json } } ? Json : unknown;
type ResponseBody<Responses> = Responses extends { 200: infer Success } ? Content<Success> : void;

type RouteHandler<Method extends HttpMethod, Path extends keyof paths> = (request: {
  data: ApiData;
  params: NonNullable<Operation<Method, Path>['parameters']['path']>;
  query: NonNullable<Operation<Method, Path>['parameters']['query']>;
  body: Content<NonNullable<Operation<Method, Path>['requestBody']>>;
}) => ResponseBody<Operation<Method, Path>['responses']> | Promise<ResponseBody<Operation<Method, Path>['responses']>>;

export interface Route {
  method: HttpMethod;
  path: keyof paths;
  handleRequest(request: { data: ApiData; params: unknown; query: unknown; body: unknown }): unknown;
}

/** Defines a route whose parameters, body and response are typed by the OpenAPI operation at `method` and `path`. */
export function defineRoute<Method extends HttpMethod, Path extends keyof paths>(
  method: Method,
  path: Path,
  handleRequest: NoInfer<RouteHandler<Method, Path>>,
): Route {
  return { method, path, handleRequest };
}

/** A route handler throws this to respond with problem details. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(status: number, code: ErrorCode, details: Pick<Problem, 'field' | 'limit'> = {}) {
    super(code);
    this.problem = { title: code, detail: code, status, code, ...details };
  }
}

export function getServerTime({ serverClockOffsetMs }: ApiData): string {
  return new Date(Date.now() + serverClockOffsetMs).toISOString();
}
