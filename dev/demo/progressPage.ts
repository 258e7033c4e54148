/** The page reloads itself until the login answers with a redirect. */
export const renderProgressPage = (
  measuredCount: number,
  catchCount: number,
): string => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta http-equiv="refresh" content="1">
<title>Tailspan demo</title>
<style>
  body { max-width: 420px; margin: 30vh auto 0; padding: 16px; font: 16px/1.4 system-ui, sans-serif; }
  h1 { font-size: 22px; }
  progress { width: 100%; accent-color: #00695f; }
</style>
<h1>Filling the demo journal</h1>
<progress aria-label="Fish measured" value="${measuredCount}" max="${catchCount}"></progress>
<p>${measuredCount} of ${catchCount} fish measured. This happens only once, and then the app opens.</p>
</html>`;
