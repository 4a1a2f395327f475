export const RAILWAY_SCRIPT_PATH = '/stand-in/railway.js';

export const RAILWAY_PANEL = `
<section id="railway">
  <h2>Railway</h2>
  <p>Trains that show each feature now:</p>
  <ul id="examples"></ul>
  <form id="departure">
    <label>Station <select name="stationId"></select></label>
    <label>Departure <select name="tripId"></select></label>
  </form>
  <form data-control="tracks">
    <label>Track <input name="track" value="5" maxlength="8" required></label>
    <button>Post track</button>
  </form>
  <form data-control="delays">
    <label>Minutes late <input name="minutes" type="number" value="12" min="0" required></label>
    <button>Delay train</button>
  </form>
  <form data-control="skips">
    <button name="skipped" value="true">Skip this station</button>
    <button name="onward" value="true">Skip it and all after it</button>
    <button name="skipped" value="false">Stop here</button>
  </form>
  <form data-control="cancellations">
    <button name="cancelled" value="true">Cancel train</button>
    <button name="cancelled" value="false">Reinstate train</button>
  </form>
  <form data-control="feed">
    <button name="up" value="false">Take the live feed down</button>
    <button name="empty" value="true">Empty it</button>
    <button name="frozen" value="true">Freeze it</button>
    <button name="up" value="true">Bring it back</button>
  </form>
  <form data-control="clock">
    <label>Minutes ahead <input name="minutes" type="number" value="15" min="0" required></label>
    <button>Move the clock</button>
  </form>
  <output id="railway-result" aria-live="polite"></output>
</section>
<script type="module" src="${RAILWAY_SCRIPT_PATH}"></script>`;

export const RAILWAY_SCRIPT = `
const { stationId, tripId } = document.querySelector('#departure').elements;
const result = document.querySelector('#railway-result');
const FEATURES = {
  predictedTrack: 'Track 3 predicted',
  maySkip: 'May skip',
  mayAdd: 'May also stop',
  enRoute: 'Under way, due',
  connection: 'Timed transfer for Vesper Lake',
};

async function ask(path, body) {
  const post = { method: 'POST', headers: { 'content-type': 'application/json' } };
  const reply = await fetch(path, body ? { ...post, body: JSON.stringify(body) } : { cache: 'no-store' });
  const { data, error } = await reply.json();
  if (error) throw new Error(error.message);
  return data;
}

function offer(select, choices, chosen = select.value) {
  select.replaceChildren(...choices.map(([text, id]) => new Option(text, id, false, id === chosen)));
}

async function refresh() {
  const [board, examples] = await Promise.all([
    ask('/v1/stations/' + stationId.value + '/departures'),
    ask('/stand-in/examples'),
  ]);
  offer(tripId, board.departures.map((row) => [
    [row.scheduledAt.slice(11, 16), row.tripNumber, 'to', row.destination, row.status].join(' '),
    row.tripId,
  ]));
  const shown = Object.entries(FEATURES).filter(([name]) => examples[name]);
  document.querySelector('#examples').replaceChildren(...shown.map(([name, feature]) => {
    const { stationName, tripNumber, destination } = examples[name];
    const textContent = feature + ' at ' + stationName + ': train ' + tripNumber + ' to ' + destination;
    return Object.assign(document.createElement('li'), { textContent });
  }));
}

const showFailure = (error) => (result.value = error.message);

for (const form of document.querySelectorAll('#railway [data-control]')) {
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    const body = { stationId: stationId.value, tripId: tripId.value };
    for (const [name, value] of new FormData(form, event.submitter)) {
      body[name] = name === 'track' ? value : name === 'minutes' ? Number(value) : value === 'true';
    }
    ask('/stand-in/' + form.dataset.control, body)
      .then(({ now, feedUp }) => {
        result.value = 'Done at ' + now + '. The live feed is ' + (feedUp ? 'up.' : 'down.');
        return refresh();
      })
      .catch(showFailure);
  });
}

stationId.addEventListener('change', () => refresh().catch(showFailure));
ask('/v1/stations')
  .then(({ stations }) => {
    const busiest = stations.toSorted((a, b) => b.lineIds.length - a.lineIds.length)[0];
    offer(stationId, stations.map(({ name, id }) => [name, id]), busiest.id);
    return refresh();
  })
  .catch(showFailure);
`;
