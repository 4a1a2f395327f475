/* global document */
const { request: requestForm, confirm: confirmForm } = document.forms;
const result = document.getElementById('result');

async function send(method, path, body, headers) {
  const reply = await fetch(path, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  })
    .then((response) => response.json())
    .catch(() => ({ error: { message: 'The server could not be reached. Try again.' } }));
  if (reply.error) throw new Error(reply.error.message, { cause: reply.error.code });
  return reply.data;
}

function onSubmit(form, action) {
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    event.submitter.disabled = true;
    result.textContent = await action().catch(({ message }) => message);
    result.scrollIntoView({ block: 'nearest' });
    event.submitter.disabled = false;
  });
}

onSubmit(requestForm, async () => {
  await send('POST', '/v1/sign-in/code', { email: requestForm.email.value }).catch((error) => {
    // The last mail is still good, so the rider goes on to enter its code.
    if (error.cause === 'code_already_sent') confirmForm.hidden = false;
    throw error;
  });
  confirmForm.hidden = false;
  return 'A code is on its way.';
});

onSubmit(confirmForm, async () => {
  const { token } = await send('POST', '/v1/sign-in', {
    email: requestForm.email.value,
    code: confirmForm.code.value,
  });
  await send('DELETE', '/v1/account', {}, { authorization: `Bearer ${token}` });
  requestForm.hidden = confirmForm.hidden = true;
  return 'Your account has been deleted.';
});
