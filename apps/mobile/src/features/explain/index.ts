export { ExplainSheet } from './components/ExplainSheet';
export { explainFactsOf } from './model/facts';
