import { i18n } from '@/services/i18n';
import type { LabelledText } from '../formatReport';
import { html, type Markup } from './html';

/** Keeps the line breaks and spaces of `text`, and isolates its direction from adjacent text. */
export function renderText(text: string): Markup {
  return html`<bdi>${text}</bdi>`;
}

export function renderLabelledText({ label, text }: LabelledText): Markup {
  return html`
    <p>
      <span class="field-label">${i18n.t('report.fieldLabel', { label })}</span> ${renderText(text)}
    </p>
  `;
}
