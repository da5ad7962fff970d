// Checks the staff session before a form is sent, because a redirect to sign-in drops its input.

/** Rejects if the server is unavailable. */
async function fetchCsrfToken(url) {
  const response = await fetch(url, { redirect: 'manual' });
  if (response.type === 'opaqueredirect') return null;
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return response.text();
}

/** Resolves to true if `form` can be sent now, and otherwise opens a dialog that says why not. */
export async function verifySession(form) {
  const sessionDialog = document.querySelector('#session-ended');
  let csrfToken;
  try {
    csrfToken = await fetchCsrfToken(sessionDialog.dataset.csrfTokenUrl);
  } catch {
    document.querySelector('#server-unavailable').showModal();
    return false;
  }
  if (csrfToken === null) {
    if (form.id === 'sign-out') return true;
    sessionDialog.showModal();
    return false;
  }
  // Signing in again, in any tab, replaces the token that the page was loaded with.
  form.elements.csrf_token.value = csrfToken;
  return true;
}
