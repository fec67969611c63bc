/** Gives a function that runs its `work` once all earlier work has ended, well or badly. */
export const oneAtATime = () => {
  let queue = Promise.resolve();
  return (work) => {
    const turn = queue.then(work);
    queue = turn.catch(() => {});
    return turn;
  };
};
