@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url('poppins-400.woff2');
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url('poppins-600.woff2');
}

:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --surface: #fff;
  --border: #e2e8f0;
  --text: #0f172a;
  --secondary-text: #475569;
  --accent: #0369a1;
  --primary-button: linear-gradient(135deg, #0369a1, #0e7490);
  --primary-label: #fff;
  --success: #047857;
  --warning: #92400e;
  --danger: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1e293b;
    --border: #334155;
    --text: #fff;
    --secondary-text: #94a3b8;
    --accent: #38bdf8;
    --primary-button: linear-gradient(135deg, #0ea5e9, #06b6d4);
    --primary-label: #0f172a;
    --success: #34d399;
    --warning: #fbbf24;
    --danger: #f87171;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--secondary-text);
  font:
    0.9375rem/1.6 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
strong,
label,
th {
  color: var(--text);
  font-weight: 600;
}
a {
  color: var(--accent);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.column {
  max-width: 40rem;
  margin-inline: auto;
  padding-inline: 20px;
}

header {
  padding-block: 20px 28px;
  border-radius: 0 0 28px 28px;
  color: #e0f2fe;
  background:
    radial-gradient(circle at 96% 0, #ffffff12 110px, transparent 111px),
    radial-gradient(circle at 4% 110%, #ffffff0d 70px, transparent 71px), linear-gradient(135deg, #0369a1, #0c4a6e);
}
h1 {
  margin-block: 24px 4px;
  color: #fff;
  font-size: 1.625rem;
  line-height: 1.25;
}
.masthead,
.brand {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 10px;
  color: #fff;
  font-size: 1.0625rem;
  font-weight: 600;
}
.brand img {
  border-radius: 10px;
  box-shadow: 0 0 0 1px #ffffff40;
}
.masthead a {
  padding: 12px 16px;
  border-radius: 12px;
  background: #ffffff1f;
  color: #fff;
  font-size: 0.8125rem;
  text-decoration: none;
}

.card {
  margin-top: 20px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.card > * + * {
  margin-top: 10px;
}
.card > * + h2 {
  margin-top: 26px;
}
h2 {
  font-size: 1.1875rem;
  line-height: 1.3;
}
ul {
  padding-left: 20px;
}
li + li {
  margin-top: 6px;
}
li::marker {
  color: var(--accent);
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 10px 8px 10px 0;
  border-bottom: 1px solid var(--border);
  text-align: left;
}
th {
  font-size: 0.8125rem;
}

.card > label {
  display: block;
  margin-top: 18px;
  font-size: 0.875rem;
}
.card > input {
  width: 100%;
  height: 52px;
  margin-top: 6px;
  padding-inline: 14px;
  border: 1px solid #64748b;
  border-radius: 12px;
  background: var(--background);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
}
.card > input.code {
  font-size: 1.375rem;
  font-weight: 600;
  letter-spacing: 0.35em;
  text-align: center;
}
.card > input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.card > .checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
}
.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
  accent-color: #dc2626;
}
.error {
  color: var(--danger);
  font-size: 0.875rem;
}
.card > .warning {
  margin-top: 16px;
  padding: 12px 14px;
  border-radius: 12px;
  background: #fbbf2421;
  color: var(--warning);
  font-size: 0.875rem;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: none;
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  transform: scale(0.98);
}
.button.primary,
.button.danger {
  margin-top: 18px;
  border: 0;
}
.button.primary {
  background: var(--primary-button);
  color: var(--primary-label);
}
.button.danger {
  background: #dc2626;
  color: #fff;
}

.result {
  padding-block: 36px;
  text-align: center;
}
.result svg {
  width: 72px;
  padding: 18px;
  border-radius: 50%;
  background: #34d39921;
  fill: none;
  stroke: var(--success);
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

footer {
  padding-block: 16px 32px;
  font-size: 0.8125rem;
  text-align: center;
}
footer nav a {
  display: inline-block;
  padding: 12px 8px;
}
