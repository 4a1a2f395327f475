module.exports = {
  ...require('@rail/config/jest-node'),
  // Each file leaves a PGlite and its modules in the worker's memory. Freeing a gigabyte of those
  // takes longer than the half second that Jest gives a worker to exit.
  workerIdleMemoryLimit: '150MB',
};
