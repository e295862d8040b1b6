:root {
  color-scheme: light dark;
  --background: #f4f6f9;
  --card: #ffffff;
  --text: #16212e;
  --text-secondary: #566373;
  --border: #dfe5ec;
  --outline: #8391a2;
  --primary: #1767c6;
  --on-primary: #ffffff;
  --accent-tint: #fff3da;
  --highlight: #f6b23c;
  --danger: #b3261e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #111418;
    --card: #1c2128;
    --text: #e8ecf1;
    --text-secondary: #a3aebb;
    --border: #303944;
    --outline: #6b7888;
    --primary: #7db4f7;
    --on-primary: #06213f;
    --accent-tint: #3a2d13;
    --danger: #ff9c94;
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 1.25rem 1rem 2rem;
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  font-size: 1.0625rem;
  line-height: 1.55;
  overflow-wrap: break-word;
}

header,
h1,
h2 {
  font-family: ui-serif, Georgia, serif;
  font-weight: 600;
  line-height: 1.2;
}

header {
  display: flex;
  gap: 0.625rem;
  align-items: center;
  font-size: 1.25rem;
}

header img {
  border-radius: 0.625rem;
}

h1 {
  margin: 2rem 0 0.5rem;
  font-size: 2rem;
}

h2 {
  margin: 0;
  font-size: 1.25rem;
}

p,
ul {
  margin: 0.625rem 0 0;
}

ul {
  padding-left: 1.25rem;
}

li + li {
  margin-top: 0.5rem;
}

li::marker {
  color: var(--highlight);
}

a {
  color: var(--primary);
}

section,
form,
aside {
  margin-top: 1rem;
  padding: 1.25rem;
  border-radius: 1rem;
  background: var(--card);
}

aside {
  background: var(--accent-tint);
}

label {
  display: block;
  font-weight: 600;
}

label:not(:first-of-type) {
  margin-top: 1rem;
}

input,
button {
  width: 100%;
  min-height: 3.25rem;
  padding: 0 0.875rem;
  border-radius: 0.875rem;
  font: inherit;
}

input {
  margin-top: 0.375rem;
  border: 1px solid var(--outline);
  background: none;
  color: inherit;
}

input[aria-invalid] {
  border-color: var(--danger);
}

button {
  margin-top: 1.25rem;
  border: 0;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.5rem;
  margin-top: 2rem;
  border-top: 1px solid var(--border);
}

footer a {
  padding: 0.75rem 0;
}

.introduction {
  margin-bottom: 1.5rem;
  color: var(--text-secondary);
}

.field-error {
  margin-top: 0.375rem;
  color: var(--danger);
  font-size: 0.9375rem;
}

.destructive {
  background: var(--danger);
}
