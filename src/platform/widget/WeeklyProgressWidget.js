// The widget library calls these components as plain functions, so they cannot be memoised, use
// hooks, or return null or a fragment.
'use no memo';

import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { APP_LINKS } from '@/domain/appLinks';
import { i18n } from '@/shared/i18n/i18n';
import { buildBrandMarkSvg } from '@/shared/theme/brandMark';
import { applyOpacity, colors, fontFamilies, iconSizes, radii, space } from '@/shared/theme/tokens';

const MIN_REGULAR_HEIGHT_DP = 160;
// The library cannot align baselines, so baselineOffset raises the text beside the distance.
const REGULAR_SIZES = { padding: space.card, gap: space.stack, fontSize: 44, baselineOffset: 10 };
const COMPACT_SIZES = { padding: space.small, gap: space.tiny, fontSize: 24, baselineOffset: 3 };
const MARK_SVG = buildBrandMarkSvg({
  size: iconSizes.medium,
  barColor: colors.brand,
  beltColor: colors.textPrimary,
});
// Android reads flex weights as integers.
const TOTAL_BAR_WEIGHT = 1000;

// The launcher fixes the widget's size, so scaled text would be clipped.
function WidgetText({ text, style, maxLines = 1 }) {
  return <TextWidget text={text} style={style} maxLines={maxLines} allowFontScaling={false} />;
}

function WidgetCard({ label, accessibilityLabel, sizes, children }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: APP_LINKS.home }}
      accessibilityLabel={accessibilityLabel}
      style={{ ...styles.card, paddingVertical: sizes.padding }}
    >
      <FlexWidget style={styles.spacedRow}>
        <WidgetText text={label.toUpperCase()} style={styles.label} />
        <SvgWidget svg={MARK_SVG} style={styles.mark} />
      </FlexWidget>
      <FlexWidget style={{ width: 'match_parent', flexGap: sizes.gap }}>{children}</FlexWidget>
    </FlexWidget>
  );
}

function WidgetProgressBar({ progress }) {
  const filledWeight = Math.round(progress * TOTAL_BAR_WEIGHT);
  const color = progress === 1 ? colors.positive : colors.brand;
  return (
    <FlexWidget style={{ ...styles.track, backgroundColor: applyOpacity(color, 0.2) }}>
      <FlexWidget style={{ ...styles.trackPart, flex: filledWeight, backgroundColor: color }} />
      <FlexWidget style={{ ...styles.trackPart, flex: TOTAL_BAR_WEIGHT - filledWeight }} />
    </FlexWidget>
  );
}

function WeekTotals({ widgetData, sizes }) {
  const { distance, plannedDistance, calories, runCount, progress } = widgetData;
  const plannedText = i18n.t('device.widget.ofPlanned', { planned: plannedDistance.text });
  const runCountText = i18n.t('device.widget.runCount', { count: runCount });
  const summary = i18n.t('device.widget.summary', {
    distance: distance.value,
    planned: plannedDistance.text,
    runs: runCountText,
    calories: calories.text,
  });
  return (
    <WidgetCard label={i18n.t('device.widget.thisWeek')} accessibilityLabel={summary} sizes={sizes}>
      <FlexWidget style={styles.distanceRow}>
        <WidgetText text={distance.value} style={{ ...styles.title, fontSize: sizes.fontSize }} />
        <WidgetText
          text={plannedText}
          style={{ ...styles.note, marginBottom: sizes.baselineOffset }}
        />
      </FlexWidget>
      <WidgetProgressBar progress={progress} />
      <FlexWidget style={styles.spacedRow}>
        <WidgetText text={runCountText} style={styles.metric} />
        <WidgetText text={calories.text} style={styles.metric} />
      </FlexWidget>
    </WidgetCard>
  );
}

function OnboardingPrompt({ sizes }) {
  const body = i18n.t('device.widget.onboardingBody');
  return (
    <WidgetCard label={i18n.t('device.appName')} accessibilityLabel={body} sizes={sizes}>
      <WidgetText text={i18n.t('device.widget.onboardingTitle')} style={styles.title} />
      <WidgetText text={body} style={styles.note} maxLines={2} />
    </WidgetCard>
  );
}

/** `widgetData` is null before onboarding. */
export function WeeklyProgressWidget({ widgetData, heightDp }) {
  const sizes = heightDp >= MIN_REGULAR_HEIGHT_DP ? REGULAR_SIZES : COMPACT_SIZES;
  if (widgetData === null) return <OnboardingPrompt sizes={sizes} />;
  return <WeekTotals widgetData={widgetData} sizes={sizes} />;
}

const styles = {
  card: {
    width: 'match_parent',
    height: 'match_parent',
    justifyContent: 'space-between',
    paddingHorizontal: space.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  spacedRow: {
    width: 'match_parent',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  distanceRow: { flexDirection: 'row', alignItems: 'flex-end', flexGap: space.small },
  mark: { width: iconSizes.medium, height: iconSizes.medium },
  track: { width: 'match_parent', flexDirection: 'row', borderRadius: radii.bar },
  trackPart: { width: 0, height: space.small, borderRadius: radii.bar },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    letterSpacing: 1.3,
    color: colors.textLabel,
  },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 22, color: colors.textPrimary },
  note: { fontFamily: fontFamilies.semiBold, fontSize: 14, color: colors.textSecondary },
  metric: { fontFamily: fontFamilies.monoRegular, fontSize: 14, color: colors.textSecondary },
};
