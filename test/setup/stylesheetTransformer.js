// Metro compiles the Tailwind stylesheet. In Jest, class names remain plain props.
module.exports = {process: () => ({code: ''})};
