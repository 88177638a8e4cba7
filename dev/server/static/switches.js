const form = document.getElementById('switches');
const errorMessage = document.getElementById('switch-error');

async function sendSwitchRequest(method, changes) {
  const response = await fetch('/dev/switches', {
    method,
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify(changes),
  });
  errorMessage.textContent = response.ok ? '' : (await response.json()).message;
}

form.addEventListener('change', async ({target: input}) => {
  const value = input.type === 'checkbox' ? input.checked : Number(input.value);
  await sendSwitchRequest('PATCH', {[input.name]: value});
});

form.addEventListener('reset', async () => {
  await sendSwitchRequest('DELETE');
  location.reload();
});

form.addEventListener('submit', event => event.preventDefault());
