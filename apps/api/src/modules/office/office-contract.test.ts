import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { OFFICE_ENDPOINTS, officeTicket } from './office-contract';

const PUBLISHED_CONTRACT = join(__dirname, '../../../../../docs/ticket-office.openapi.json');

function toJsonSchema(schema) {
  const { $schema, ...json } = z.toJSONSchema(schema, {
    io: 'input',
    override: ({ zodSchema, jsonSchema }) => {
      // A format says the same in a word.
      if (jsonSchema.format) delete jsonSchema.pattern;
      if (zodSchema !== officeTicket || schema === officeTicket) return;
      for (const key of Object.keys(jsonSchema)) Reflect.deleteProperty(jsonSchema, key);
      jsonSchema.$ref = '#/components/schemas/Ticket';
    },
  });
  return json;
}

function operation({ summary, request, reply }) {
  const content = (schema) => ({ 'application/json': { schema: toJsonSchema(schema) } });
  return {
    description: summary,
    requestBody: { required: true, content: content(request) },
    responses: {
      200: { description: 'The answer, which may be a refusal.', content: content(reply) },
      default: { description: 'No answer: whether the office acted is not known.' },
    },
  };
}

test('the published contract is current (`npm run office-contract` rewrites it)', () => {
  const endpoints = Object.entries(OFFICE_ENDPOINTS);
  const document = {
    openapi: '3.1.0',
    info: { title: 'Ticket office', version: '1' },
    security: [{ officeKey: [] }],
    paths: Object.fromEntries(
      endpoints.map(([path, endpoint]) => [path, { post: operation(endpoint) }]),
    ),
    components: {
      securitySchemes: { officeKey: { type: 'http', scheme: 'bearer' } },
      schemas: { Ticket: toJsonSchema(officeTicket) },
    },
  };
  if (process.env.REWRITE) writeFileSync(PUBLISHED_CONTRACT, JSON.stringify(document));
  expect(JSON.parse(readFileSync(PUBLISHED_CONTRACT, 'utf8'))).toEqual(document);
});
