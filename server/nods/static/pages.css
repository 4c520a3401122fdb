@font-face {
  font-family: Poppins;
  font-weight: 400;
  font-display: swap;
  src: url("fonts/Poppins-Regular.ttf");
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url("fonts/Poppins-SemiBold.ttf");
}

@font-face {
  font-family: Poppins;
  font-weight: 700;
  font-display: swap;
  src: url("fonts/Poppins-Bold.ttf");
}

:root {
  color-scheme: light dark;
  --background: #f5f7fa;
  --card: #ffffff;
  --border: #e2e7ef;
  --text: #1a1d23;
  --secondary-text: #565e6b;
  --primary: #1c467c;
  --on-primary: #ffffff;
  --primary-tint: #e8eef7;
  --error: #c62828;
  --navy: #0d2847;
  --header-text: #ffffff;
  --header-secondary-text: #cbd9ee;
  --header-gold: #ffd75e;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1422;
    --card: #15233a;
    --border: #26385a;
    --text: #f1f4f9;
    --secondary-text: #a9b5c8;
    --primary: #a9c7f5;
    --on-primary: #0d2847;
    --primary-tint: #1e3254;
    --error: #ff8a80;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.6 Poppins, system-ui, sans-serif;
  overflow-wrap: anywhere;
}

a {
  color: var(--primary);
  font-weight: 600;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

h1 {
  margin: 0;
  font-size: 1.75rem;
  line-height: 1.25;
  text-wrap: balance;
}

h2 {
  margin: 0 0 8px;
  font-size: 1.125rem;
  font-weight: 600;
  line-height: 1.35;
}

strong {
  font-weight: 600;
}

p,
ul {
  margin: 0 0 12px;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 8px;
}

.header {
  padding: 24px 20px 32px;
  border-radius: 0 0 24px 24px;
  background: linear-gradient(150deg, #0d2847, #1c467c 60%, #24559a);
  color: var(--header-text);
}

.header :focus-visible {
  outline-color: var(--header-gold);
}

.header p {
  margin: 8px 0 0;
  color: var(--header-secondary-text);
  text-wrap: balance;
}

.header-content,
main {
  max-width: 36rem;
  margin: 0 auto;
}

.brand {
  display: flex;
  gap: 12px;
  align-items: center;
  margin-bottom: 24px;
  font-size: 1.25rem;
  font-weight: 700;
}

.hero {
  padding-top: 24px;
  text-align: center;
}

.hero img {
  margin-bottom: 12px;
}

.hero strong {
  color: var(--header-text);
}

.hero .highlight {
  color: var(--header-gold);
}

.hero .button {
  max-width: 22rem;
  margin: 24px auto 0;
}

main {
  box-sizing: content-box;
  padding: 20px 16px 0;
}

.card {
  margin-bottom: 16px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.card > :last-child {
  margin-bottom: 0;
}

.card p,
.card li {
  color: var(--secondary-text);
  font-size: 0.9375rem;
}

.card strong {
  color: var(--text);
}

.steps {
  margin: 16px 0;
  padding: 0;
  counter-reset: step;
  list-style: none;
}

.steps li {
  position: relative;
  min-height: 28px;
  padding: 2px 0 0 40px;
  counter-increment: step;
}

.steps li::before {
  position: absolute;
  top: 0;
  left: 0;
  width: 28px;
  border-radius: 50%;
  background: var(--primary-tint);
  color: var(--primary);
  content: counter(step);
  font-weight: 600;
  line-height: 28px;
  text-align: center;
}

.tiers {
  display: grid;
  gap: 8px;
  margin: 0;
  font-size: 0.875rem;
}

.tiers div {
  display: flex;
  justify-content: space-between;
  padding: 10px 16px;
  border-radius: 12px;
}

.tiers dt {
  font-weight: 600;
}

.tiers .member {
  background: linear-gradient(120deg, #0d2847, #2a5a9e);
  color: #ffffff;
}

.tiers .silver {
  background: linear-gradient(120deg, #aeb7c4, #f0f3f7);
  color: #1a1d23;
}

.tiers .gold {
  background: linear-gradient(120deg, #d4af37, #fbe9a6);
  color: #2b2100;
}

.tiers .platinum {
  background: linear-gradient(120deg, #9db8cb, #e6f3f8);
  color: #0d2847;
}

.tiers .black {
  background: linear-gradient(120deg, #050608, #2b2f38);
  color: #f2c437;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  transform: scale(0.98);
}

.button.gold {
  background: linear-gradient(135deg, #ffdd66, #e9b726);
  color: var(--navy);
}

.button.outlined {
  border: 1px solid var(--primary);
  background: none;
  color: var(--primary);
}

.button.destructive {
  background: var(--error);
}

.button-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8rem, 1fr));
  gap: 12px;
  margin: 12px 0 16px;
}

label {
  display: block;
  margin-bottom: 4px;
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  margin-bottom: 16px;
  padding: 8px 16px;
  border: 1px solid var(--secondary-text);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: inherit;
}

input:focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

.card .error {
  margin-top: -8px;
  color: var(--error);
  font-size: 0.875rem;
}

footer {
  padding: 0 16px 32px;
  color: var(--secondary-text);
  font-size: 0.875rem;
  text-align: center;
}

footer a {
  display: inline-block;
  padding: 12px 8px;
  text-decoration: none;
}
