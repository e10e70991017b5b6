import { loadIn, loadText, movedKg, scoreText, withCommas } from '@fitness-benchmark-tracker/rules';
import { loadChangeText, movedText } from './wording';

const movedIn = (loadUnit, score) => Math.round(loadIn(loadUnit, movedKg(score)));

/**
 * What the chart can plot. `figureOf` and `textOf` take `(score, movement, loadUnit)`. A view that
 * needs a load has `changeOf`, which puts a comparison in its own terms.
 */
export const CHART_VIEWS = [
  {
    value: 'score',
    label: 'Reps',
    figureOf: (score) => score.value,
    textOf: (score, movement) => scoreText(movement, score.value),
  },
  {
    value: 'load',
    label: 'Load',
    needsLoad: true,
    figureOf: (score, _, loadUnit) => loadIn(loadUnit, score.loadKg),
    textOf: (score, _, loadUnit) => loadText(loadUnit, score.loadKg),
    changeOf: loadChangeText,
  },
  {
    value: 'moved',
    label: 'Total moved',
    needsLoad: true,
    figureOf: (score, _, loadUnit) => movedIn(loadUnit, score),
    textOf: (score, _, loadUnit) => `${withCommas(movedIn(loadUnit, score))} ${loadUnit}`,
    changeOf: movedText,
  },
];
