id: anxiety
version: 1
revision: 1
title: "Anxiety indicators"
area: mental
access: free
icon: pulse
minutes: 1
scoring: sum
lead: total
purpose: "How often worry, tension and unease have been with you lately, and what might help next."
audience: "Any adult."
instructions: "Think back over the last two weeks, good days and bad, and choose how often each statement was true. This is a check-in and cannot diagnose anything."
recallPeriod: "last two weeks"
prompt: "In the last two weeks…"
answers:
  scale: frequency4
  labels: ["Not at all", "Several days", "More than half the days", "Nearly every day"]

evidence:
  level: research-based
  model: "Seven signs of anxiety · Spitzer and others, 2006"
  measures: "How often you have had seven common signs of anxiety in the last two weeks."
  origin: "We wrote these questions ourselves. They cover the same seven signs as the GAD-7, a questionnaire that doctors use, in the same order and format."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions. What is known about the accuracy of the original does not carry over to our wording."
  sample: "None. Your score is not compared with other people’s, and the bands are descriptions rather than tested cut-offs."
  limits:
    - "This is not a diagnosis. Only a qualified professional who talks with you can make one."
    - "It cannot tell kinds of anxiety apart, and it can miss panic, phobias and fear of social situations."
    - "A hard fortnight, caffeine, poor sleep and some physical conditions can all raise the score."
    - "If anxiety is getting in the way of your life, it is worth asking for help whatever your score."
  sources:
    - citation: "Spitzer, Kroenke, Williams & Löwe (2006). A brief measure for assessing generalized anxiety disorder: the GAD-7. Archives of Internal Medicine, 166, 1092–1097."
      url: "https://doi.org/10.1001/archinte.166.10.1092"

scales:
  - key: total
    name: "Signs of anxiety"
    description: "How often you have felt worried, tense, restless or afraid over the last two weeks."
    direction: higher-worse
    bands:
      - id: few
        from: 0
        label: "Few signs of anxiety"
        meaning: "You reported few of these seven signs over the last two weeks."
        motifs: [jetty, birds]
        insight:
          title: "Worry that knows when to leave"
          body: "Nerves before an interview or a phone call are part of caring how things go. Your answers suggest that lately they have mostly passed once the moment did. If one particular fear is still shrinking your life, it counts, even with a low score."
        action:
          title: "Learn what settles you"
          body: "Calmer weeks are the easiest time to find out what works for you. Give ten minutes to something that loosens your shoulders, such as a walk, a bath or slow music. Repeat it until it is familiar enough to reach for on a harder day."
          goal: { title: "Take ten minutes to unwind", category: mind, perWeek: 3 }
      - id: some
        from: 5
        label: "Some signs of anxiety"
        meaning: "Worry or tension has been with you on a number of days in the last two weeks."
        motifs: [reeds, jetty]
        insight:
          title: "A hum in the background"
          body: "You may be getting everything done while part of you rehearses tomorrow: in the shower, on the bus, halfway through someone else’s sentence. It feels like preparing. The giveaway is that the tenth run through a worry seldom tells you anything the first one missed."
        action:
          title: "Give worry an appointment"
          body: "Set aside fifteen minutes, well before bed, for worrying on purpose. When a worry turns up earlier, jot down a few words and save it for then. At the appointment, choose a next step for anything you can influence, and stop when the time is up."
          goal: { title: "Keep a 15-minute worry time", category: mind, perWeek: 4 }
      - id: many
        from: 10
        label: "Many signs of anxiety"
        meaning: "Signs of anxiety have been frequent enough to be worth discussing with a doctor or counsellor."
        support: distress
        motifs: [lantern, stepping-stones]
        insight:
          title: "Being on alert is tiring"
          body: "When you are braced for much of the day, an unanswered message can feel like bad news and a free evening can be oddly hard to enjoy. No wonder if you are worn out or short with people. Anxiety like this is common, and it often eases with help."
        action:
          title: "Book a talk, then breathe out"
          body: "Ask a doctor or counsellor for an appointment this week, and bring this result if it helps you begin. Meanwhile, try two quiet minutes a day of breathing in gently and out a little more slowly. If watching your breath unsettles you, take a slow walk instead."
          goal: { title: "Slow down for two minutes", category: body, perWeek: 5 }
      - id: very-many
        from: 15
        label: "Very many signs of anxiety"
        meaning: "Anxiety has been with you on most days, and you deserve support from a doctor or counsellor soon."
        support: distress
        motifs: [cabin, lantern]
        insight:
          title: "You have had very little respite"
          body: "Your answers describe a fortnight with hardly a break from worry. Ordinary things, like opening the post or getting out of the door, may be taking courage that nobody sees. This is no failing of yours, and even anxiety this constant can loosen with the right support."
        action:
          title: "Let someone help with this"
          body: "Contact a doctor or counsellor in the next day or two. ‘I feel anxious nearly all the time’ is enough, and a friend can sit with you while you ring. When fear surges before then, press your feet into the floor and slowly name five things you can see."
          goal: { title: "Pause and name five things I see", category: mind, perWeek: 5 }

items:
  - { scale: total, text: "I felt jittery or keyed up inside." }
  - { scale: total, text: "Once a worry started, it kept going however hard I tried to put it down." }
  - { scale: total, text: "My mind found one thing after another to fret about." }
  - { scale: total, text: "I stayed tense even when I had the chance to unwind." }
  - { scale: total, text: "I felt so unsettled that I had to pace, fidget or keep moving." }
  - { scale: total, text: "Little things got on my nerves or made me snap." }
  - { scale: total, text: "I had a sense of dread, as though bad news was on its way." }
