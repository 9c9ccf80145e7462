export default {
  saved: '{{name}} is saved to your Spots.',
  full: 'You have {{most}} Spots, which is the most Rimlight keeps. Delete one to add another.',
}
