import escapeHtml from 'escape-html';
import type { ServerConfig } from '../ServerConfig';

/** Wraps contentHtml in the document that all pages share. Neither argument is escaped. */
export function renderPage(title: string, contentHtml: string): string {
  return /* HTML */ `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Child Meal Menu</title>
        <link rel="icon" href="/library/strawberries.webp" />
        <link rel="stylesheet" href="/static/pages.css" />
      </head>
      <body>
        <header>
          <span class="plate"><i></i><i></i><i></i></span>Child Meal Menu
        </header>
        <main>${contentHtml}</main>
        <footer>
          <nav>
            <a href="/privacy">Privacy</a>
            <a href="/terms">Terms</a>
            <a href="/delete-account">Delete account</a>
          </nav>
          <p>Child Meal Menu is not therapy or medical advice.</p>
        </footer>
      </body>
    </html>`;
}

export function renderSupportLink({ supportEmail }: ServerConfig): string {
  const address = escapeHtml(supportEmail);
  return `<a href="mailto:${address}">${address}</a>`;
}
