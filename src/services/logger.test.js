import { logger } from './logger';

test('writes an error to the console', () => {
  const error = new Error('Write failed');
  console.error.mockImplementationOnce(() => {});

  logger.logError(error);

  expect(console.error).toHaveBeenCalledWith(error);
});
