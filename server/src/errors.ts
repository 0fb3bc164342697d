import { createError } from '@fastify/error';

export const BadRequest = createError<[string]>('BAD_REQUEST', '%s', 400);
export const NotFound = createError<[string]>('NOT_FOUND', '%s', 404);
