import { renderFreshApp } from './renderApp';
import { enterText, pressButton, selectOption } from './userActions';

export async function renderBodyStep() {
  const app = await renderFreshApp();
  await pressButton('Get started');
  return app;
}

export async function enterBody({ weight = '70' } = {}) {
  await enterText('Weight', weight);
  await enterText('Height', '175');
  await enterText('Year of birth', '1990');
  await selectOption('Female');
}

export async function renderFitnessStep(bodyTexts) {
  const app = await renderBodyStep();
  await enterBody(bodyTexts);
  await pressButton('Continue');
  return app;
}

export async function renderGoalStep(bodyTexts) {
  const app = await renderFitnessStep(bodyTexts);
  await enterText('Longest run without a break', '30');
  await selectOption('3');
  await pressButton('Continue');
  return app;
}
