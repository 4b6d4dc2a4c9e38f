export const obstacleWords = {
  denied: 'Location is off for Tallyfork',
  unavailable: 'Your phone can’t tell where it is',
};
