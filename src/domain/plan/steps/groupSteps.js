/** Returns one array for each single step, and one with the first pass of each repeated block. */
export function groupSteps(steps) {
  const groups = [];
  steps.forEach((step, stepIndex) => {
    if (step.repeatIndex > 0) return;
    const continuesFirstPass = step.repeatIndex === 0 && steps[stepIndex - 1]?.repeatIndex === 0;
    if (continuesFirstPass) groups.at(-1).push(step);
    else groups.push([step]);
  });
  return groups;
}
