// Jest's transform for global.css. Only Metro can turn Tailwind's classes into styles.
module.exports = { process: () => ({ code: '' }) }
