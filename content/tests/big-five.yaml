id: big-five
version: 1
revision: 1
title: "Big Five"
area: personality
access: free
icon: finger-print
minutes: 14
scoring: sum
lead: standout
purpose: "The five broad traits that researchers use to describe personality, and 30 finer ones, set beside thousands of other people’s."
audience: "Anyone aged 16 or over."
instructions: "Think of how you usually are these days, beside other people of about your age, and leave aside how you would like to be. Some statements will seem alike, which helps to steady your scores. If one does not fit your life, choose the nearest answer."
prompt: "How accurately does this describe you?"
answers:
  scale: likert5
  labels: ["Very inaccurate", "Moderately inaccurate", "Neither accurate nor inaccurate", "Moderately accurate", "Very accurate"]

published: { form: ipip-neo-120 }

evidence:
  level: validated
  model: "IPIP-NEO-120 · Johnson, 2014"
  measures: "Five broad traits: emotional sensitivity, extraversion, openness, agreeableness and conscientiousness. Each is made up of six narrower traits, called facets."
  origin: "These are the published statements of the IPIP-NEO-120, with its order, answer options and scoring. The psychologist John A. Johnson chose them from a longer public questionnaire and tested them in large samples. We give some scales plainer names, and each description has the published one."
  licence: "The statements are in the public domain, from the International Personality Item Pool. The descriptions and Shorts are Tarn’s own."
  reliability: "For each scale we work out how closely its statements agree with one another in the comparison sample. The closer they agree, the narrower the error range around your score. The five broad traits rest on many more statements than the facets do, so they are measured more precisely."
  sample: "7,000 online volunteers, collected by John A. Johnson and republished in the R package lvmcomp. They answered these statements as part of the longer IPIP-NEO-300. We do not know their age or sex, or how they were drawn from his larger sample."
  limits:
    - "You are compared with people who chose to take a personality test online. Where a result says ‘most people’, it means most of them."
    - "The volunteers mostly rated themselves as open, kind and dutiful, so middling answers on those traits can put you in a lower band."
    - "Each facet rests on four statements, so a small gap between two facets may mean nothing."
    - "This is your own view of yourself. Your mood today can colour it, and people who know you might answer differently."
    - "Worry and Low spirits, published as Anxiety and Depression, are lasting traits. They do not screen for any condition."
    - "Two statements ask how you tend to vote, using ‘liberal’ and ‘conservative’ in their American sense. You can choose the middle answer if they do not apply or you would prefer not to say."
    - "The research supports the statements and scores. The band descriptions and Shorts are our own reading of them."
  sources:
    - citation: "Johnson (2014). Measuring thirty facets of the Five Factor Model with a 120-item public domain inventory: Development of the IPIP-NEO-120. Journal of Research in Personality, 51, 78–89."
      url: "https://doi.org/10.1016/j.jrp.2014.05.003"
    - citation: "Kajonius & Johnson (2019). Assessing the structure of the Five Factor Model of Personality (IPIP-NEO-120) in the public domain. Europe’s Journal of Psychology, 15, 260–275."
      url: "https://doi.org/10.5964/ejop.v15i2.1671"
    - citation: "Goldberg, Johnson, Eber, Hogan, Ashton, Cloninger & Gough (2006). The International Personality Item Pool and the future of public-domain personality measures. Journal of Research in Personality, 40, 84–96."
      url: "https://doi.org/10.1016/j.jrp.2005.08.007"
