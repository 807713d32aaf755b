const VALIDATED_MEANING =
  'Published questions, answer options and scoring, tested in research. We can compare you with other people and say how precise each score is.';

export const evidence = {
  levels: { validated: 'Validated', 'research-based': 'Research-based', reflection: 'For reflection' },
  meanings: {
    validated: VALIDATED_MEANING,
    'research-based':
      'Our own questions, on a model that research supports. The questions have not been tested, so the bands describe your answers and are not cut-offs.',
    reflection:
      'Our own questions, on a popular model with little testing behind it. The result is something to think about, rather than a measurement.',
    mixed:
      '{{normedCount}} scales are validated: published questions, with a comparison sample and an error range. The other {{unnormedCount}} use our own questions, which have not been tested.',
  },
  /** These name no author, so they also hold for a questionnaire's official wording. */
  generalMeanings: {
    validated: VALIDATED_MEANING,
    'research-based':
      'Questions on a model that research supports. We have not tested them ourselves, so read the bands as descriptions of your answers.',
    reflection:
      'Questions on a popular model with little testing behind it. The result is something to think about, rather than a measurement.',
    mixed:
      '{{normedCount}} scales are validated, with a comparison sample and an error range. We have neither for the other {{unnormedCount}}.',
  },
  verdicts: {
    validated: 'A sound estimate',
    'research-based': 'A useful sketch',
    reflection: 'Food for thought',
    mixed: 'Part estimate, part sketch',
  },
  trustTitle: 'How far can I trust this?',
  sourcesTitle: 'Sources and limits',
  card: {
    title: 'The evidence',
    origins: {
      validated: 'Published questions',
      'research-based': 'Our questions, an established model',
      reflection: 'A popular model, little tested',
      mixed: 'Published questions, and some of ours',
    },
    officialOrigin: 'A published questionnaire’s wording',
    reliable: 'Consistent scores',
    partlyReliable: 'Consistent on its published scales',
    broadReliability: 'Reliability {{range}} for the broad traits',
    narrowReliability: 'Reliability {{range}} for its scales',
    unmeasured: 'Reliability not measured here',
    unmeasuredDetail: 'Read your scores as descriptions',
    compared: 'Compared with real people',
    sample: '{{sampleSize, number}} {{sampleName}}',
    partialSample: '{{sampleSize, number}} {{sampleName}}, on {{normedCount}} scales',
    notCompared: 'About you alone',
    notComparedDetail: 'No comparison with other people',
  },
  range: '{{min}} to {{max}}',
  page: {
    otherVersion: 'Your result is from a different version of the test than the one described here.',
    measures: 'What it measures',
    origin: 'Where the questions come from',
    reliability: 'How consistent the scores are',
    broadTraits: 'broad traits',
    facets: 'facets',
    scales: 'across its scales',
    alphaNote:
      'Agreement runs from 0 to 1, and .70 or more is usually thought enough. Researchers call it reliability, or Cronbach’s alpha. We worked it out from the answers of {{sampleSize, number}} {{sampleName}}.',
    sample: 'Comparison sample',
    original: 'About the original questionnaire',
    originalNote: 'These figures belong to the original alone. They were not measured for this test in Tarn.',
    limits: 'Limits',
    sources: 'Sources',
    licence: 'Licence',
  },
  scales: {
    title: 'Scale by scale',
    grades: { excellent: 'Excellent', good: 'Good', fair: 'Fair', modest: 'Modest' },
    normed: '{{grade}} reliability ({{alpha}}) · {{itemCount}} questions',
    figures: 'Average {{mean}} · spread (SD) {{standardDeviation}} · standard error {{standardError}}',
    unnormed: '{{itemCount}} questions. Reliability not measured here, and no comparison sample.',
  },
  guide: {
    title: 'How to read your scores',
    linkDetail: 'Bars, bands and error ranges',
    example: 'Example',
    score: {
      title: 'A score is a place on a scale',
      text: 'It is the sum or the average of your answers. The bar runs from the lowest score possible to the highest. It is not a mark in an exam, and a full bar is no better than an empty one unless the scale says so.',
      chart: 'A bar that is a little over half full.',
    },
    band: {
      title: 'A band puts it into words',
      text: 'Each scale is divided into a few bands. The edges are soft: if you are near one, the band next door may fit you too. What stands out is judged by these bands, so it isn’t always your biggest number.',
      chart: 'Three bands: Seldom, At times and Often. The marker is near the top of At times.',
      labels: { low: 'Seldom', middle: 'At times', high: 'Often' },
    },
    sample: {
      title: 'Some scores are compared with others',
      text: 'On validated scales, the hill shows how a sample of real people scored, and a tick on a bar marks their average. “Higher than about 79%” means that about 79 in 100 of them scored below you. That is called a percentile.',
      chart: 'A hill of scores from 10 to 50, with a pin at 35 and a darker stretch from 31 to 39.',
    },
    error: {
      title: 'Every score wobbles',
      text: 'Slightly different questions would give a slightly different score. The darker stretch of the hill is the error range, which holds your underlying score about nine times in ten.',
    },
    change: {
      title: 'Small changes may mean nothing',
      text: 'When you retake a validated test, we tell you whether a change is larger than that wobble. On other tests we show both scores and claim no more. The ring is the earlier score, and the dot is the later one.',
      chart: 'A ring for an earlier score, joined to a dot for a higher, later one.',
    },
    levels: 'Three levels of evidence',
  },
} as const;
