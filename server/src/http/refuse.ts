import type { Socket } from 'node:net';

import type { Refusal } from '@belfry/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { BadRequest, NotFound } from '../errors';
import { Fault } from '../Fault';

const MALFORMED: Refusal = {
  reason: 'bad_request',
  message: 'The request is malformed or too long.',
};

function refusalOf(error: FastifyError): [status: number, Refusal] {
  const { message, statusCode = 500 } = error;
  if (error instanceof Fault) {
    const { reason } = error;
    return [reason === 'timeout' || reason === 'busy' ? 504 : 502, { reason, message }];
  }
  if (error instanceof NotFound) return [404, { reason: 'not_found', message }];
  if (error instanceof BadRequest) return [400, { reason: 'bad_request', message }];
  if (statusCode === 429) return [429, { reason: 'too_many_requests', message }];
  return statusCode < 500
    ? [400, MALFORMED]
    : [500, { reason: 'internal', message: 'The proxy failed.' }];
}

/** Turns any error into a reply that says nothing of the proxy's insides. */
export function refuse(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const [status, refusal] = refusalOf(error);
  if (status === 500) request.log.error({ err: error }, 'request failed');
  void reply.code(status).send(refusal);
}

/** For a request that Node could not parse, which has no reply object. */
export function refuseUnreadable(_error: Error, socket: Socket): void {
  const body = JSON.stringify(MALFORMED);
  const head = [
    'HTTP/1.1 400 Bad Request',
    'connection: close',
    'content-type: application/json',
    `content-length: ${body.length}`,
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}
