<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#14103a" />
    <link rel="icon" href="data:," />
    <title>Terms and privacy · Elseway</title>
    <style>
      :root {
        color-scheme: light dark;
        --ground: #fff;
        --text: #1b1740;
        --dim: #57537a;
        --line: #dedcec;
        --link: #b80c66;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --ground: #0b0824;
          --text: #eeecff;
          --dim: #b3aed8;
          --line: #2c2660;
          --link: #ff8cc6;
        }
      }
      body {
        margin: 0;
        background: var(--ground);
        color: var(--text);
        font:
          1.0625rem/1.55 system-ui,
          sans-serif;
        overflow-wrap: break-word;
      }
      header {
        background: #14103a;
        color: #fff;
      }
      header > div,
      main {
        max-width: 40rem;
        margin: auto;
        padding: 2rem 1.25rem;
      }
      h1 {
        margin: 1rem 0 0.5rem;
        font-size: 2.125rem;
        line-height: 1.1;
        letter-spacing: -0.02em;
      }
      h2 {
        margin: 0 0 0.75rem;
        font-size: 1.625rem;
        letter-spacing: -0.01em;
      }
      h3 {
        margin: 1.5rem 0 0.25rem;
        font-size: 1.0625rem;
      }
      p {
        margin: 0 0 0.75rem;
      }
      a {
        color: var(--link);
      }
      nav {
        display: flex;
        flex-wrap: wrap;
        gap: 0 1.5rem;
      }
      nav a {
        padding: 0.6rem 0;
        color: #7df0ff;
        font-weight: 600;
        text-underline-offset: 0.3em;
      }
      section + section,
      footer {
        margin-top: 2rem;
        padding-top: 2rem;
        border-top: 1px solid var(--line);
      }
      h3 ~ p,
      footer {
        color: var(--dim);
      }
    </style>
  </head>
  <body>
    <header>
      <div>
        <svg
          viewBox="0 0 350 84"
          width="350"
          style="max-width: 100%"
          role="img"
          aria-label="Elseway"
        >
          <text y="22" fill="#fff" font-size="22" font-weight="700">Elseway</text>
          <g fill="none" stroke-width="6" stroke-linejoin="round">
            <path d="M8 70h52l24-22h34" stroke="#22e4ff" />
            <path d="M122 48c34 0 30 24 70 22" stroke="#f0c98a" stroke-dasharray="10 5" />
            <path d="M194 70h22V56h16V42h22" stroke="#7ed957" stroke-linejoin="miter" />
            <path d="M254 42h18q12 0 16-12t16-12h22" stroke="#ff5fae" />
          </g>
          <circle cx="8" cy="70" r="8" fill="#22e4ff" />
          <path d="m318 4 30 14-30 14 7-14z" fill="#fff" />
        </svg>
        <h1>Terms and privacy</h1>
        <p>
          There is no account. Your places and trips stay on your phone, and our server keeps no
          record of where you search or go.
        </p>
        <nav aria-label="On this page">
          <a href="#privacy">Privacy</a><a href="#terms">Terms</a><a href="#credits">Map credit</a>
        </nav>
      </div>
    </header>
    <main>
      <section id="privacy">
        <h2>Privacy</h2>
        <h3>What stays on your phone</h3>
        <p>
          Home, Work, saved places, search and trip history, mileage, unlocked icons and settings.
          We have no copy, so we cannot restore them. You can delete saved places and history in the
          app, and deleting the app removes everything. They are left out of your phone’s backups.
        </p>
        <h3>What our server is asked</h3>
        <p>
          A search sends what you typed and, if you allow location access, where you are. Directions
          send the start, the destination, your heading and your travel options, and do so again
          when you are rerouted. The map asks for the areas that you look at and those along your
          route.
        </p>
        <p>
          The server uses these to answer and does not store them. Its log holds the kind of
          request, when it came, its outcome and how long it took. Your IP address is held in memory
          for up to two minutes, to limit abuse.
        </p>
        <h3>Your location</h3>
        <p>
          Elseway reads your location while it is open, and in the background only during a trip or
          while your phone is connected to a car’s display. You can withdraw access in your phone’s
          settings; search and the map still work.
        </p>
        <h3>Crash reports</h3>
        <p>
          If the app fails, it sends Sentry the place in its code that failed, the app’s version,
          and your phone’s model and system version. A report holds no place names or coordinates.
          You can turn reports off in Settings. There are no adverts and no trackers.
        </p>
        <h3>Voice and payment</h3>
        <p>
          Directions are read out by your phone’s own speech service. Your app store takes the
          payment and tells the app whether you are subscribed; we never see your payment details.
          Each has its own privacy policy.
        </p>
      </section>
      <section id="terms">
        <h2>Terms of use</h2>
        <p>By using Elseway you accept these terms.</p>
        <h3>The road comes first</h3>
        <p>
          Obey traffic laws and road signs, even where Elseway says otherwise. Set your route and
          choose your world before you move off, and never handle your phone while driving. You are
          responsible for how and where you travel.
        </p>
        <h3>Maps can be wrong</h3>
        <p>
          Roads, lanes, tolls and speed limits can be missing or out of date, and only the mapped
          region is covered. Arrival times are estimates that take no account of traffic or
          closures. Trees, creatures and some buildings are decoration. Do not rely on Elseway in an
          emergency.
        </p>
        <h3>Your subscription</h3>
        <p>
          Elseway needs a monthly or yearly subscription, at the price that your app store shows. It
          renews until you cancel it in the store, at least 24 hours before the period ends. A free
          trial, where offered, becomes a paid plan unless you cancel in the same way. Deleting the
          app does not cancel. Refunds follow the store’s rules.
        </p>
        <h3>Mileage</h3>
        <p>
          Mileage unlocks app icons and nothing else. It has no cash value and cannot be bought,
          sold or transferred.
        </p>
        <h3>What we promise</h3>
        <p>
          You may use the app for your own travel while you are subscribed. It is provided as it is,
          and may at times be unavailable. As far as the law allows, we are not liable for loss that
          comes from relying on it. Nothing here limits your rights as a consumer. If these terms
          change, this page changes with them.
        </p>
      </section>
      <section id="credits">
        <h2>Map credit</h2>
        <p>
          Map data ©
          <a href="https://www.openstreetmap.org/copyright">OpenStreetMap contributors</a>, under
          the <a href="https://opendatacommons.org/licenses/odbl/1-0/">Open Database License</a>. If
          a street is wrong, you can
          <a href="https://www.openstreetmap.org/fixthemap">fix the map</a>. Routes are found by
          Valhalla, an open-source router.
        </p>
        <p>The worlds are original artwork, with no link to any game or game publisher.</p>
      </section>
      <footer><p>{{contact}}</p></footer>
    </main>
  </body>
</html>
