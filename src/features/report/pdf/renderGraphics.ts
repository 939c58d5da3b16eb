import type { LucideIconNode } from 'lucide-react-native';
import { APP_MARK } from '@/components/appMarkGeometry';
import { getIntentAppearance } from '@/components/intentAppearance';
import { categoryColors, lightColors } from '@/design-system';
import type { Intent, SegmentOutline } from '@/domain/lesson';
import type { TimeComparison } from '@/domain/reflection';
import { i18n } from '@/services/i18n';
import { html, type Markup } from './html';

export function renderAppMark(): Markup {
  const { width, height, arcs, arcStrokeWidth, needle, pivot } = APP_MARK;
  return html`
    <svg class="app-mark" viewBox="0 0 ${width} ${height}" aria-hidden="true">
      <g fill="none" stroke-linecap="round" stroke-width="${arcStrokeWidth}">
        ${arcs.map(
          ({ path, color }) => html`<path d="${path}" stroke="${categoryColors[color].fill}" />`,
        )}
        <path
          d="${needle.path}"
          stroke="${lightColors.primary}"
          stroke-width="${needle.strokeWidth}"
        />
      </g>
      <circle cx="${pivot.cx}" cy="${pivot.cy}" r="${pivot.r}" fill="${lightColors.primary}" />
    </svg>
  `;
}

function renderIconNode([tagName, attributes]: LucideIconNode): Markup {
  const attributeMarkup = Object.entries(attributes)
    .filter(([name]) => name !== 'key')
    .map(([name, value]) => html` ${name}="${String(value)}"`);
  return html`<${tagName} ${attributeMarkup} />`;
}

export function renderIntentTile(intent: Intent | null): Markup {
  const intentKey = intent ?? 'none';
  return html`
    <svg
      class="intent-tile"
      style="background: ${getIntentAppearance(intent).fill}"
      viewBox="0 0 24 24"
      role="img"
      aria-label="${i18n.t(`common.intent.${intentKey}`)}"
    >
      ${getIntentAppearance(intent).iconData.node.map(renderIconNode)}
    </svg>
  `;
}

function renderStrip(segments: readonly SegmentOutline[], scaleMinutes: number): Markup[] {
  return segments.map(
    ({ plannedMinutes, intent }) => html`
      <div style="width: ${((plannedMinutes / scaleMinutes) * 100).toFixed(3)}%">
        <div class="block" style="background: ${getIntentAppearance(intent).fill}"></div>
      </div>
    `,
  );
}

export function renderTimeComparison({ planned, actual, scaleMinutes }: TimeComparison): Markup {
  return html`
    <section class="comparison">
      <div>${i18n.t('common.planned')}</div>
      <div class="strip">${renderStrip(planned, scaleMinutes)}</div>
      <div>${i18n.t('common.actual')}</div>
      <div class="strip">
        ${actual.length > 0 ? renderStrip(actual, scaleMinutes) : i18n.t('common.notTimed')}
      </div>
    </section>
  `;
}
