/* global Deno */
/* eslint import/no-unresolved: ['error', { ignore: ['boundaries.json'] }] -- `npm run boundaries` writes it */
import boundaries from './boundaries.json' with { type: 'json' };
import { answerRequest } from './handler.js';

Deno.serve((request) => answerRequest(request, boundaries));
