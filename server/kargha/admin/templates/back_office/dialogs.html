{# The dialogs that forms.js and session.js open. #}
<dialog class="card" id="confirmation" aria-labelledby="confirmation-question">
  <form class="stack" method="dialog">
    <p id="confirmation-question"></p>
    <div class="actions">
      <button class="button secondary">Go back</button>
      <button class="button primary" value="confirm">Confirm</button>
    </div>
  </form>
</dialog>

<dialog class="card" id="session-ended" aria-labelledby="session-ended-title" data-csrf-token-url="{{ url_for('back_office.get_csrf_token') }}">
  <form class="stack" method="dialog">
    <h2 id="session-ended-title">Your session has ended</h2>
    <p>Nothing was sent, and what you entered is still here. Sign in again in a new tab, then come back and send it.</p>
    <div class="actions">
      <button class="button secondary">Back to the page</button>
      <a class="button primary" href="{{ url_for('back_office.request_code') }}" target="_blank">Sign in again</a>
    </div>
  </form>
</dialog>

<dialog class="card" id="server-unavailable" aria-labelledby="server-unavailable-title">
  <form class="stack" method="dialog">
    <h2 id="server-unavailable-title">The shop cannot be reached</h2>
    <p>Nothing was sent, and what you entered is still here. Check your connection and try again.</p>
    <div class="actions"><button class="button primary">Back to the page</button></div>
  </form>
</dialog>
