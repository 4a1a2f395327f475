/** Dealings with a running stand-in, for tests that begin with an account or with tickets. */

let riders = 0;

/** An address that no other test on this server has used. */
export const uniqueEmail = () => `rider${(riders += 1)}@example.com`;

/** The code in the newest mail to this address that has one. */
export async function latestCode({ http }, email) {
  const { body } = await http.get('/stand-in/mail').query({ to: email }).expect(200);
  return body.data.messages.find(({ code }) => code)?.code;
}

/** The long code in the newest sign-in mail to this address. */
export async function latestLongCode({ http }, email) {
  const { body } = await http.get('/stand-in/mail').query({ to: email }).expect(200);
  return /\d{4}( \d{4}){3}/.exec(body.data.messages[0].text)[0];
}

/** Signs in over HTTP, and gives what the app's keychain would then hold. */
export async function createAccount(server, email = uniqueEmail()) {
  await server.http.post('/v1/sign-in/code').send({ email });
  const code = await latestCode(server, email);
  const { body } = await server.http.post('/v1/sign-in').send({ email, code });
  return { email, token: body.data.token };
}

/** Sells tickets at the office. `order` takes the fields of POST /stand-in/receipts. */
export async function sellTickets({ http }, email, order = {}) {
  const sale = { email, tickets: 1, confirm: false, ...order };
  return (await http.post('/stand-in/receipts').send(sale)).body.data;
}

/** Sells tickets and recovers them into the account, from which the app's next sync takes them. */
export async function sellAndRecoverTickets(server, { email, token }, order) {
  const { receiptNumber } = await sellTickets(server, email, order);
  const { body } = await server.http
    .post('/v1/recoveries')
    .auth(token, { type: 'bearer' })
    .send({ receiptNumber, email });
  return body.data.tickets;
}
