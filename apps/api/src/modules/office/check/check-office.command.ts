import { createInterface } from 'node:readline';
import { setTimeout as wait } from 'node:timers/promises';
import { sixDigitCodeField, emailField } from '@rail/shared/schemas/account';
import { runMain } from '../../../common/program';
import { readSettings } from '../../../common/settings/settings';
import { OfficeCheck } from './office-check';
import { assertOfficeContract, OfficeProbe } from './office-probe';

async function askForCode(): Promise<string> {
  console.log('The office has mailed two codes. Type the newer one:');
  const lines = createInterface({ input: process.stdin });
  const { value } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  const code = sixDigitCodeField.safeParse(value).data;
  assertOfficeContract(code, 'Not checked, since no valid code was typed.');
  return code;
}

runMain(async () => {
  const [receipt, address, ...rest] = process.argv.slice(2);
  const email = emailField.safeParse(address).data;
  assertOfficeContract(
    receipt && email && rest.length === 0,
    'Name a test receipt and its purchase address: check-office RECEIPT EMAIL',
  );
  // No railway, database or mail server is needed here.
  const settings = readSettings({ ...process.env, OPERATOR: 'gtfs', NODE_ENV: undefined });
  assertOfficeContract(
    settings.TICKET_OFFICE_URL,
    'Set TICKET_OFFICE_URL to the office, and TICKET_OFFICE_KEY to its key.',
  );

  const input = { receiptNumber: receipt.trim(), email, askForCode, now: Date.now, wait };
  const failed = [];
  for await (const { name, failure } of new OfficeCheck(new OfficeProbe(settings), input).run()) {
    console.log(failure ? `FAIL  ${name}: ${failure}` : `ok    ${name}`);
    if (failure) failed.push(name);
  }
  assertOfficeContract(
    failed.length === 0,
    `The office failed these checks: ${failed.join(', ')}.`,
  );
  console.log('The office passed every check.');
});
