export const PAGE_HTML = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Simulated rig</title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="/page.css">
<script src="/page.js" defer></script>
</head>
<body>
<header><h1>Simulated rig</h1><p>Nothing here touches real equipment.</p></header>
<main>
<dl id="gauges"></dl>
<p id="message" role="status"></p>
<div id="groups"></div>
</main>
</body>
</html>`;

export const PAGE_CSS = `
body { margin: 0; background: #f5f5f5; color: #222; font: 16px/1.4 system-ui, sans-serif; }
header { display: flex; flex-wrap: wrap; gap: 4px 16px; align-items: baseline; padding: 14px 16px; background: #2c3e50; color: #fff; }
h1 { margin: 0; font-size: 20px; }
header p { margin: 0; }
main { max-width: 1100px; margin: auto; padding: 12px; }
#gauges { display: grid; grid-template-columns: repeat(auto-fit, minmax(150px, 1fr)); gap: 12px; margin: 0; }
#gauges div, section { padding: 12px 16px; border-radius: 12px; background: #fff; box-shadow: 0 1px 4px #0002; }
dt, h2 { margin: 0; color: #555; font-size: 13px; font-weight: 700; letter-spacing: .5px; text-transform: uppercase; }
dd { margin: 0; font-size: 24px; font-weight: 800; font-variant-numeric: tabular-nums; }
#message { min-height: 22px; margin: 10px 4px; font-weight: 600; }
#message.failed { color: #b00020; }
section { display: flex; flex-wrap: wrap; gap: 8px; margin-bottom: 12px; }
h2 { flex-basis: 100%; }
form { display: flex; gap: 8px; }
button, input { min-height: 48px; box-sizing: border-box; padding: 0 16px; border: 1px solid #767676; border-radius: 8px; background: #fff; color: inherit; font: inherit; }
input { width: 110px; }
button { cursor: pointer; font-weight: 600; }
button:active { opacity: .6; }
button[aria-pressed='true'] { border-color: #2c3e50; background: #2c3e50; color: #fff; }
`;

/** Every label goes in as text, never as markup. */
export const PAGE_SCRIPT = `
const message = document.getElementById('message');
const buttons = new Map();
const sections = new Map();
const UNREACHABLE = 'The rig does not answer. Start it again, then reload.';

function add(parent, tag, properties) {
  return parent.appendChild(Object.assign(document.createElement(tag), properties));
}

function say(text, hasFailed) {
  message.textContent = text;
  message.className = hasFailed ? 'failed' : '';
}

async function run(action, value) {
  try {
    const reply = await fetch('/actions/' + encodeURIComponent(action.id), { method: 'POST', body: value });
    say(await reply.text(), !reply.ok);
    await refresh();
  } catch {
    say(UNREACHABLE, true);
  }
}

function addAction(action) {
  if (!sections.has(action.group)) {
    sections.set(action.group, add(document.getElementById('groups'), 'section'));
    add(sections.get(action.group), 'h2', { textContent: action.group });
  }
  const form = add(sections.get(action.group), 'form');
  const input = action.inputLabel && add(form, 'input', { ariaLabel: action.inputLabel, inputMode: 'decimal', placeholder: 'psi' });
  buttons.set(action.id, add(form, 'button', { textContent: action.label }));
  form.onsubmit = (event) => {
    event.preventDefault();
    run(action, input ? input.value : '');
  };
}

async function refresh() {
  const { gauges, actions } = await (await fetch('/state')).json();
  const list = document.getElementById('gauges');
  list.replaceChildren();
  for (const gauge of gauges) {
    const tile = add(list, 'div');
    add(tile, 'dt', { textContent: gauge.label });
    add(tile, 'dd', { textContent: gauge.value });
  }
  for (const action of actions) {
    if (!buttons.has(action.id)) addAction(action);
    buttons.get(action.id).ariaPressed = action.isOn;
  }
}

const poll = () => refresh().catch(() => say(UNREACHABLE, true));
poll();
setInterval(poll, 1000);
`;
