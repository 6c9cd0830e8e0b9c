.desktop {
  display: flex;
  height: 100%;
  align-items: center;
  justify-content: center;
  gap: 64px;
  background: #e5e9f0;
  color: #4b5563;
  font:
    15px/22px Inter-Regular,
    sans-serif;

  iframe {
    width: 390px;
    height: min(844px, 100% - 32px);
    border: 0;
    border-radius: 28px;
    background: #111827;
    box-shadow: 0 12px 48px rgb(17 24 39 / 30%);
  }

  aside {
    width: 300px;

    @media (max-width: 800px) {
      display: none;
    }
  }

  h1 {
    margin: 0;
    color: #111827;
    font:
      28px/36px Inter-Bold,
      sans-serif;
  }

  dl {
    display: grid;
    grid-template-columns: auto 1fr;
    gap: 12px 16px;
    margin: 24px 0;
  }

  dt {
    color: #111827;
    font-family: Inter-SemiBold, sans-serif;
  }

  dd {
    margin: 0;
  }
}
