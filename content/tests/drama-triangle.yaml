id: drama-triangle
version: 1
revision: 1
title: "Drama triangle roles"
area: social
access: premium
icon: triangle
minutes: 2
scoring: sum
lead: top
purpose: "Rescuing, blaming or feeling powerless: which part you slip into when things get tense, and how to step out."
audience: "Any adult."
instructions: "Think of everyday friction with friends, family or colleagues, and say whether each statement is usually true of you. These are passing roles that everyone plays. They do not describe abuse: if someone harms or frightens you, that is never your doing."
recallPeriod: "last few months"
prompt: "Is this usually true of you?"
answers:
  scale: binary
  labels: ["No", "Yes"]

evidence:
  level: reflection
  model: "The drama triangle · Karpman, 1968"
  measures: "How much you recognise yourself in three roles that people take up under strain, traditionally called rescuer, persecutor and victim."
  origin: "We wrote these questions ourselves. The triangle is a teaching idea from psychotherapy that is widely used and has seldom been tested."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "We found only one paper that tests a questionnaire on these roles. Treat your result as something to think about."
    - "The roles are habits of the moment, and one person can pass through all three in a single argument."
    - "The triangle does not apply to abuse, discrimination or real hardship. Being mistreated is not a role that you chose."
    - "Caring for someone who truly depends on you can raise the rescuing score."
  sources:
    - citation: "Karpman (1968). Fairy tales and script drama analysis. Transactional Analysis Bulletin, 7, 39–43."
      url: "https://scholar.google.com/scholar?q=Karpman+Fairy+tales+and+script+drama+analysis"
    - citation: "Lac & Donaldson (2022). Development and validation of the Drama Triangle Scale. Journal of Interpersonal Violence, 37, NP4057–NP4081."
      url: "https://doi.org/10.1177/0886260520957696"

scales:
  - key: rescuing
    name: "Rescuing"
    description: "How readily you take over other people’s problems without being asked."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Seldom the rescuer"
        meaning: "You generally leave people in charge of their own problems."
        motifs: [heron, tree]
        insight:
          title: "You let people have a go"
          body: "A friend can describe a mess to you without its becoming your project by the end of the call. There is respect in that: you assume they can cope. Just occasionally, someone too proud to ask may take your restraint for a lack of interest."
        action:
          title: "Leave a door open"
          body: "When someone is struggling, make one specific offer that is easy to refuse: ‘I’m free on Thursday if a second pair of hands would help.’ Then leave it with them. They stay in charge, and they know where to find you."
          goal: { title: "Make one no-pressure offer of help", category: social, perWeek: 1 }
      - id: middle
        from: 2
        label: "Sometimes the rescuer"
        meaning: "With some people or problems, you take on more than was asked."
        motifs: [boat, bridge]
        insight:
          title: "One name sets you running"
          body: "With most people you can listen and leave it there. Then a particular name lights up your phone and you are reaching for your shoes before you have answered. Often it is someone you once had good reason to look after, and the arrangement has never been reviewed."
        action:
          title: "Ask which kind of help"
          body: "Before offering anything, try ‘Do you want ideas, a hand or just an ear?’ Give only what they choose. You may be surprised how often it is the ear, and how much lighter you feel when the call ends."
          goal: { title: "Ask what kind of help is wanted", category: social, perWeek: 2 }
      - id: high
        from: 4
        label: "Often the rescuer"
        meaning: "You often carry other people’s problems, and can end up worn out or unthanked."
        motifs: [lighthouse, boat]
        insight:
          title: "After all you’ve done"
          body: "You spot the need, step in and sort it out, and somehow finish the week exhausted and faintly cross. The kindness is real. But each rescue teaches both of you that they couldn’t have managed, so the next problem comes straight to your door as well."
        action:
          title: "Hand back one job"
          body: "Think of something you do for a capable adult who could do it themselves. Tell them warmly that you are leaving it with them, then sit through the itch while they do it late or differently. Spend the time you save on something of your own."
          goal: { title: "Leave a problem with its owner", category: social, perWeek: 2 }
  - key: blaming
    name: "Blaming"
    description: "How readily frustration turns into finding fault with someone."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Seldom points the finger"
        meaning: "When things go wrong, you rarely go looking for a culprit."
        motifs: [swans, jetty]
        insight:
          title: "Safe to bring bad news to"
          body: "When the tickets have been left at home, you tend to skip the inquest. People probably own up to you sooner because of it. Going easy on blame still leaves you entitled to say when something has put you out."
        action:
          title: "Thank the person who owns up"
          body: "Next time somebody admits a mistake, tell them you are glad they said so. If it cost you something, add that plainly, along with what would help. Both halves matter, and you are well placed to say them without any sting."
          goal: { title: "Thank someone for being honest", category: social, perWeek: 1 }
      - id: middle
        from: 2
        label: "Blames under pressure"
        meaning: "When you are stretched, frustration sometimes comes out as fault-finding."
        motifs: [windmill, reeds]
        insight:
          title: "The sharpness has a history"
          body: "The remark about the wet towel is seldom just about the towel. It may follow several days of minding about things and mentioning none of them. To you it is the last straw, while to them it seems to come from a clear sky."
        action:
          title: "Ask at the first straw"
          body: "Catch an irritation while it is still mild and turn it into a request about the future: ‘Could you text if you’ll be late?’ Leave out the previous occasions. A small ask made early rarely needs an edge."
          goal: { title: "Turn a grumble into a request", category: social, perWeek: 2 }
      - id: high
        from: 4
        label: "Often slips into blame"
        meaning: "Under strain you often take charge by pointing out who got it wrong."
        motifs: [waterfall, cairn]
        insight:
          title: "Being right, and on your own"
          body: "You see quickly what should have been done, and saying so gives a moment of solid ground. Underneath there is often worry, or a sense that it all rests on you. Unfortunately, people who expect blame start hiding things, which leaves you with even more to catch."
        action:
          title: "Lead with the worry"
          body: "When you feel ‘Why didn’t you’ forming, stop and find what you are afraid will happen. Say that instead: ‘I’m worried we’ll miss the deadline. What can we do?’ People can join you in a worry much more easily than in an accusation."
          goal: { title: "Say the worry instead of the blame", category: social, perWeek: 2 }
  - key: powerless
    name: "Feeling powerless"
    description: "How readily everyday trouble leaves you feeling that nothing you do will help."
    direction: higher-worse
    bands:
      - id: low
        from: 0
        label: "Seldom feels powerless"
        meaning: "You can usually see something to do about a difficulty."
        motifs: [path, balloon]
        insight:
          title: "You look for the handle"
          body: "You may have a good moan when plans collapse, but before long you are checking the next train. Seeing options comes naturally. It can make other people’s stuckness puzzling, and it can make the rare problem that has no handle especially hard for you."
        action:
          title: "Keep someone company in it"
          body: "When a friend says that nothing will work, resist proving otherwise for five whole minutes. Ask what the worst part is. People often begin to find their own options once they no longer have to convince you that it is difficult."
          goal: { title: "Listen five minutes without fixing", category: social, perWeek: 1 }
      - id: middle
        from: 2
        label: "Feels stuck in places"
        meaning: "In some situations you lose sight of the choices you have."
        motifs: [stepping-stones, heron]
        insight:
          title: "Listen for ‘Yes, but’"
          body: "You run much of your life capably, and then there is one subject on which every suggestion has a flaw. Perhaps you have told the same story to three friends. Often there are options, but each has a price, and what you want first is for someone to see that."
        action:
          title: "Price up the options"
          body: "Take the stuck subject and list three things you could do, with carrying on as you are among them. Beside each, put what it would cost you. You may still choose to stay put, but choosing feels different from being trapped."
          goal: { title: "List three options when stuck", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Often feels powerless"
        meaning: "Difficulties often leave you feeling that the outcome is out of your hands."
        motifs: [lantern, path]
        insight:
          title: "When trying seems pointless"
          body: "If effort has gone unrewarded often enough, it makes sense to stop expecting much from it. The feeling can then spread to places where you do have some say. And if someone really is controlling or frightening you, that is no role of yours, and you deserve outside support."
        action:
          title: "Move one thing that will move"
          body: "Find something small that needs nobody’s permission: book the appointment, clear the shelf, choose tonight’s meal. Do it today and take a second to register that you caused it. A sense of having a say is rebuilt from evidence of about this size."
          goal: { title: "Do one thing that is up to me", category: growth, perWeek: 4 }

items:
  - { scale: rescuing, text: "I start sorting out people’s problems before they have asked me to." }
  - { scale: blaming, text: "When a plan goes wrong, my first thought is whose fault it was." }
  - { scale: powerless, text: "When people suggest solutions, I find myself explaining why each one would fail." }
  - { scale: blaming, text: "I bring up people’s past mistakes to strengthen my point." }
  - { scale: rescuing, text: "I cover for other adults so that they are spared the consequences." }
  - { scale: powerless, text: "Small setbacks leave me thinking, ‘Why is it always me?’" }
  - { scale: rescuing, text: "I can watch someone struggle with a task and leave them to it.", reverse: true }
  - { scale: blaming, text: "My tone turns cutting when someone is slow or careless." }
  - { scale: powerless, text: "In an awkward situation, I can see something I could do about it.", reverse: true }
  - { scale: blaming, text: "I can let someone’s slip pass without remarking on it.", reverse: true }
  - { scale: rescuing, text: "If someone near me is unhappy, I feel it is my job to fix it." }
  - { scale: powerless, text: "I wait for someone to notice that I am struggling and take over." }
  - { scale: rescuing, text: "I put more work into some people’s problems than they do." }
  - { scale: blaming, text: "I think people need to feel bad about a mistake before they will change." }
  - { scale: powerless, text: "I give up on everyday problems because my efforts seem to change so little." }
