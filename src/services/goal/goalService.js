import { selectCurrentGoal } from '@/storage/goalRepository';

import { changeGoal } from './changeGoal';
import { loadRaceRun } from './loadGoalProgress';
import { loadOverview } from './loadOverview';
import { loadPredictionHistory } from './loadPredictionHistory';
import { loadWeightHistory, recordWeighIn, removeWeighIn } from './weighIns';

export function createGoalService({ database, commitChange, getToday }) {
  return {
    getGoal: () => database.read(selectCurrentGoal),
    getOverview: () => database.read((connection) => loadOverview(connection, getToday())),
    getPredictionHistory: () =>
      database.read((connection) => loadPredictionHistory(connection, getToday())),
    getRaceRun: (raceGoal) => database.read((connection) => loadRaceRun(connection, raceGoal)),
    getWeightHistory: () => database.read(loadWeightHistory),
    changeGoal: (newGoal) =>
      commitChange((transaction) => changeGoal(transaction, { newGoal, today: getToday() })),
    logWeight: (weighIn) => commitChange((transaction) => recordWeighIn(transaction, weighIn)),
    deleteWeighIn: (localDate) =>
      commitChange((transaction) => removeWeighIn(transaction, localDate)),
  };
}
