export const tracking = {
  title: 'You are on shift',
  body: 'Tallyrun shares your position with the owner until you end it.',
};

export const crash = {
  title: 'Something went wrong',
  message: 'Everything that you saved is safe, also what has not been sent yet.',
  restart: 'Carry on',
};
