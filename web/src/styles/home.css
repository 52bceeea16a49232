.home {
  gap: clamp(40px, 6vw, 72px);
}

.hero {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 420px), 1fr));
  align-items: center;
  gap: 40px 64px;
  padding-top: clamp(8px, 4vw, 48px);
}

.hero-text {
  align-items: flex-start;
  gap: 20px;
}

.hero h1 {
  font-size: clamp(2rem, 4.2vw, 3.5rem);
  line-height: 1.05;
  letter-spacing: -0.035em;
}

.hero h1 span {
  display: block;
  text-wrap: balance;
}

.hero-text p {
  max-width: 480px;
  font-size: 1.125rem;
}

.harbor-drawing {
  display: block;
  width: 100%;
  background: var(--accent-subtle);
  fill: none;
  stroke: var(--accent);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.4;
}

.harbor-drawing .filled {
  fill: var(--accent-fill);
}

.harbor-drawing .hull {
  fill: var(--surface);
}

.features {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 320px), 1fr));
}

.features .tile {
  align-self: flex-start;
  background: var(--accent-subtle);
}

.feature {
  display: flex;
  gap: 16px;
}

.card.harbor-card {
  border-radius: 20px;
}

.harbor-heading {
  padding: 14px 16px;
}

.promises {
  gap: 24px 64px;
  margin-bottom: 24px;
}

.promises p {
  margin-top: 8px;
  font-size: 1rem;
}
