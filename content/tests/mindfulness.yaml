id: mindfulness
version: 1
revision: 1
title: "Mindfulness"
area: positive
access: premium
icon: leaf
minutes: 3
scoring: mean
lead: total
purpose: "Five everyday skills of attention: noticing, naming, staying present, allowing what you feel and pausing before you react."
audience: "Any adult. You don’t need to have meditated."
instructions: "Answer for your ordinary days over the last few weeks. Everyone’s mind wanders, so go by what really happens, however you think it ought to be."
recallPeriod: "last few weeks"
prompt: "On an ordinary day…"
answers:
  scale: likert5
  labels: ["Almost never", "Rarely", "Sometimes", "Often", "Almost always"]

evidence:
  level: research-based
  model: "Five facets of mindfulness · Baer and others, 2006"
  measures: "How you pay attention to the present, and how you treat the thoughts and feelings that you find there."
  origin: "We wrote these questions ourselves, following five facets that researchers found when they analysed several mindfulness questionnaires together."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your scores are not compared with other people’s."
  limits:
    - "Noticing is left out of the total, because it behaves differently in people who meditate and people who don’t."
    - "It takes some attention to spot your own inattention, so scores can dip when you first start practising."
    - "Tiredness, pain and stress all make it harder to stay present. The bands are descriptions, and are not tested cut-offs."
    - "Turning attention inwards can be upsetting for some people, especially after trauma. If an exercise makes you feel worse, stop and look around you instead."
  sources:
    - citation: "Baer, Smith, Hopkins, Krietemeyer & Toney (2006). Using self-report assessment methods to explore facets of mindfulness. Assessment, 13, 27–45."
      url: "https://doi.org/10.1177/1073191105283504"

scales:
  - key: total
    name: "Everyday mindfulness"
    description: "Naming, staying present, allowing and pausing, taken together. Noticing is shown separately."
    direction: higher-better
    parts: [describing, awareness, non-judging, non-reactivity]
    bands:
      - id: low
        from: 1
        label: "Carried along by the day"
        meaning: "Thoughts, feelings and habits often sweep you along before you have noticed them."
        motifs: [jetty, stepping-stones]
        insight:
          title: "Evening already?"
          body: "Your days may seem to happen slightly without you. The body makes breakfast while the mind rehearses a meeting, and moods are in full swing before you spot them. Minds do this most when they have too much to hold, and attention is a skill that responds to practice."
        action:
          title: "Let the kettle be your timer"
          body: "While the water boils, do nothing else. Feel the floor under you and listen to the sound change. Your mind will leave several times, and each time you notice and come back, you have done the exercise correctly."
          goal: { title: "Stand still while the kettle boils", category: mind, perWeek: 5 }
      - id: middle
        from: 2.8
        label: "Present when life allows"
        meaning: "You can be attentive and steady, though it tends to slip under pressure."
        motifs: [reeds, heron]
        insight:
          title: "Easier on a Sunday"
          body: "On a slow morning or a good walk, you’re all there. Add a deadline or a tense message and the skill seems to vanish, just when it would be handiest. You already know how to be present. The difficult bit is remembering to, in the middle of things."
        action:
          title: "Use a doorway as a reminder"
          body: "Choose a door that leads into a demanding part of your day. Each time you reach it, take one full breath and ask what mood you’re bringing in. A sticker by the handle will help until the door reminds you by itself."
          goal: { title: "Take one breath before I walk in", category: mind, perWeek: 5 }
      - id: high
        from: 3.8
        label: "At home in the moment"
        meaning: "You usually know what is going on inside you, and can let it be while you choose what to do."
        motifs: [heron, jetty]
        insight:
          title: "You come back quickly"
          body: "Your mind wanders and your temper stirs like anybody’s. What stands out is how soon you notice, and how little fuss you make about returning. So a bad ten minutes in the morning tends to remain ten minutes, and lunch still tastes of something."
        action:
          title: "Take it into conversation"
          body: "Presence is hardest with people we know well, because we think we’ve heard it all. Give someone familiar five minutes of listening as if you had just met. When you catch yourself preparing a reply, drop it and return to them."
          goal: { title: "Five minutes of full listening", category: social, perWeek: 3 }

  - key: describing
    name: "Naming"
    description: "How readily you put your inner experience into words. Researchers call this describing."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Feelings ahead of words"
        meaning: "You often feel something without being able to say what it is."
        motifs: [stepping-stones, lantern]
        insight:
          title: "‘I don’t know’ is the true answer"
          body: "When someone asks what’s wrong, they may think you’re holding back. Really there is just a weight or a buzz with no caption. Plenty of people who feel things deeply were never handed the vocabulary, and it can be picked up at any age."
        action:
          title: "Try five keys in the lock"
          body: "Open questions are the hardest kind, so give yourself options. Am I nearer to sad, angry, scared, glad or tired? Try each like a key in a lock and see which turns a little. A rough match is good enough."
          goal: { title: "Find the nearest word for my mood", category: mind, perWeek: 5 }
      - id: middle
        from: 2.75
        label: "Words arrive a bit later"
        meaning: "You can name plain feelings, while mixed or strong ones take you longer."
        motifs: [boat, birds]
        insight:
          title: "Clear by the time you’re home"
          body: "In the moment you say you’re ‘stressed’ or ‘a bit off’. Hours later, on the bus or in the shower, the real word turns up: embarrassed, overlooked, envious. It matters because each of those needs something different, and ‘stressed’ gives you no directions."
        action:
          title: "Ask for a second word"
          body: "Whenever you hear yourself use a catch-all such as ‘fine’, ‘tired’ or ‘annoyed’, silently add ‘and also…’ and wait. The word that comes second is often the more useful one. See whether it suggests anything you need."
          goal: { title: "Find a second word for a feeling", category: mind, perWeek: 4 }
      - id: high
        from: 4
        label: "Fluent in feelings"
        meaning: "You can usually say quite exactly what you are feeling."
        motifs: [birds, bridge]
        insight:
          title: "You know wistful from sad"
          body: "Fine distinctions come easily to you, which saves the people around you a lot of guessing. You can say ‘I’m not cross, just hurried’ and head off a quarrel. The one snag is that a good description can become a way of stepping around the feeling itself."
        action:
          title: "Name it, then go quiet"
          body: "Once you have the right word for a feeling, stop narrating for half a minute. Find where it sits in your body and keep it company there, without explaining it. Notice whether it shifts in ways your description missed."
          goal: { title: "Sit with a feeling without words", category: mind, perWeek: 3 }

  - key: awareness
    name: "Staying present"
    description: "How far your mind stays with what you are doing. Researchers call this acting with awareness."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Often on autopilot"
        meaning: "Your mind is frequently somewhere other than the thing you are doing."
        motifs: [balloon, stepping-stones]
        insight:
          title: "Did I lock the door?"
          body: "You almost certainly did, but you weren’t there to see it. Autopilot is efficient and frees you to plan and daydream. Its cost comes in small change: the reread page, the hunt for keys, the biscuit you were looking forward to and have apparently eaten."
        action:
          title: "Say it as you do it"
          body: "For one routine that often goes missing, give a quiet commentary: ‘Keys on the hook. Cooker off.’ It feels daft, but it’s hard to describe an action without turning up for it. Say it once, with no going back to check."
          goal: { title: "Narrate one routine as I do it", category: mind, perWeek: 5 }
      - id: middle
        from: 2.75
        label: "Drifting in and out"
        meaning: "You stay with things that interest you and drift during routine ones."
        motifs: [boat, reeds]
        insight:
          title: "The gaps get filled for you"
          body: "Give you something interesting and you’re there. It’s the joins in the day that disappear: the lift, the queue, the page that is slow to load. Your hand finds the phone, and you come to the next thing with half your mind still elsewhere."
        action:
          title: "Leave one wait empty"
          body: "Once a day, when you have to wait, keep your hands out of your pockets and simply wait. Feel the itch to check something, and watch how long it lasts. Then begin the next thing with nothing trailing behind you."
          goal: { title: "Wait without my phone", category: mind, perWeek: 5 }
      - id: high
        from: 3.75
        label: "Mind where your feet are"
        meaning: "Your attention usually stays with whatever you are doing."
        motifs: [heron, cairn]
        insight:
          title: "There the first time"
          body: "You tend to know where you left things and what was agreed, simply because you were paying attention when it happened. People may find you restful to talk to. Being made to juggle three things at once probably grates on you for the same reason."
        action:
          title: "Do one chore beautifully"
          body: "Take a job of no importance, like folding a shirt or slicing an onion, and do it as a craftsperson would, at three-quarters of your usual speed. Your attention is already steady. This lets it become a pleasure as well as a tool."
          goal: { title: "Do one chore slowly and well", category: mind, perWeek: 3 }

  - key: non-judging
    name: "Allowing"
    description: "How far you let thoughts and feelings be there without marking yourself down for them. Researchers call this non-judging."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Strict with your own mind"
        meaning: "You often tell yourself off for what you think or feel."
        motifs: [cabin, reeds]
        insight:
          title: "Feeling bad about feeling bad"
          body: "First comes the envy or the nerves, and then a second wave: what sort of person feels that? The second often outlasts the first. It usually comes from caring about being good, but thoughts arrive uninvited in every head, and having one is very different from acting on it."
        action:
          title: "Begin with ‘no wonder’"
          body: "When you catch yourself disapproving of a feeling, finish this sentence: ‘No wonder I feel like this, given…’ Fill in the plain facts, such as the short night or the sharp remark. You can understand a feeling and still choose how to behave."
          goal: { title: "Meet a feeling with ‘no wonder’", category: mind, perWeek: 4 }
      - id: middle
        from: 2.75
        label: "Accepts most feelings"
        meaning: "You accept many of your thoughts and feelings, and disapprove of a few."
        motifs: [bridge, reeds]
        insight:
          title: "There’s a guest list"
          body: "Perhaps sadness may come in but anger has to wait outside, or worry is fine and neediness is not. Most people have one or two banned feelings. They come anyway, often in disguise, so that resentment gets announced as being ‘just tired’."
        action:
          title: "Hear out the unwelcome one"
          body: "Work out which feeling you least like admitting to. Next time it calls, give it a minute and ask what it’s trying to look after. Envy often points to a wish, and anger to a limit. Listening commits you to nothing."
          goal: { title: "Give an unwelcome feeling a minute", category: mind, perWeek: 2 }
      - id: high
        from: 4
        label: "Room for every feeling"
        meaning: "You let thoughts and feelings come without holding them against yourself."
        motifs: [wildflowers, tree]
        insight:
          title: "An odd thought is only odd"
          body: "Something petty or bizarre crosses your mind and you can raise an eyebrow and carry on. Since admitting a feeling costs you so little, you get to see your real reactions early. Others may not realise that this is even an option."
        action:
          title: "Make it ordinary for someone else"
          body: "When a friend begins with ‘This sounds awful, but…’, hold back the advice. Tell them that it makes sense, and if it’s true, that you’ve felt something like it. Hearing it said calmly can take a lot of shame out of the room."
          goal: { title: "Tell someone a feeling makes sense", category: social, perWeek: 1 }

  - key: non-reactivity
    name: "Pausing"
    description: "How well you can have a strong thought or feeling without being carried off by it. Researchers call this non-reactivity."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Quickly caught up in feelings"
        meaning: "Strong thoughts and feelings tend to take over before you can step back."
        motifs: [jetty, waterfall]
        insight:
          title: "Sent before you’d decided"
          body: "A feeling arrives with its instructions attached: reply now, check again, get out. Obeying brings a moment’s relief, so you rarely get to learn what would have happened if you had waited. Left alone, most urges crest and fall sooner than they claim they will."
        action:
          title: "Practise on something tiny"
          body: "Start with an urge that hardly matters, such as an itch or the pull of a notification. Count five slow breaths before you act, watching it rise and change. Then do as you like. Small rehearsals make the pause easier to find when it counts."
          goal: { title: "Five breaths before a small urge", category: mind, perWeek: 5 }
      - id: middle
        from: 2.75
        label: "A pause, on a good day"
        meaning: "You can step back from many upsets, though some still carry you off."
        motifs: [reeds, stepping-stones]
        insight:
          title: "A few things get straight through"
          body: "You can be philosophical about a cancelled train and then lose your footing over one relative’s tone of voice. The things that get past your pause are usually few and familiar. Your body often knows first, with a hot face or a tight jaw."
        action:
          title: "Prepare for your usual trigger"
          body: "Name the situation that most reliably hooks you, and settle your first move ahead of time: ‘When that happens, I’ll take a sip of water before I speak.’ Run through it once in your head on days when it’s likely."
          goal: { title: "Rehearse my pause for a trigger", category: mind, perWeek: 2 }
      - id: high
        from: 3.75
        label: "Lets the wave pass"
        meaning: "You can feel something strongly and still choose your response."
        motifs: [lighthouse, jetty]
        insight:
          title: "A second longer than the feeling"
          body: "Between the sting and your answer there is a small space, and you make good use of it. Many sharp replies have gone unsent there. Because so little shows, people can assume that nothing touched you, and may tread on the same spot again."
        action:
          title: "Go back for the message"
          body: "After a strong feeling has passed, ask whether it had a point. If something does need changing, take one calm step towards that within a day or so. Being able to bear a thing doesn’t oblige you to keep bearing it."
          goal: { title: "Follow up on a feeling once calm", category: growth, perWeek: 1 }

  - key: observing
    name: "Noticing"
    description: "How much you pick up through your senses. Researchers call this observing, and it is not part of the total."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "Senses in the background"
        meaning: "Small sensations and changes around you tend to stay in the background."
        motifs: [balloon, path]
        insight:
          title: "When did the leaves come out?"
          body: "Your attention goes to plans, people and ideas, and the scenery is left to look after itself. That can make you wonderfully hard to distract. It also means that seasons may change without telling you, and a meal can be over before you’ve tasted it."
        action:
          title: "Go on a one-sense errand"
          body: "On a route you know well, give one sense a task. Count everything yellow, or collect five different sounds, or track where the air feels warmer. A busy mind takes to a search much more happily than to being told to relax."
          goal: { title: "Follow one sense on a journey", category: body, perWeek: 3 }
      - id: middle
        from: 2.75
        label: "Notices what stands out"
        meaning: "Vivid or new sensations reach you, while familiar ones often slip by."
        motifs: [birds, boat]
        insight:
          title: "Holiday senses"
          body: "Somewhere new, you notice everything: the bread, the light, the sound of the trams. At home it takes a spectacular sunset to get the same attention. Your own street has just as much going on, but you have long since filed it as known."
        action:
          title: "Spot the difference"
          body: "Stand at the same window or doorstep for a minute each morning and find one thing that has changed since yesterday. It might be a smell, a shadow or a bud. After a week or so, the changes start finding you."
          goal: { title: "Find one change outside my door", category: mind, perWeek: 5 }
      - id: high
        from: 4
        label: "Senses wide awake"
        meaning: "You pick up a great deal of fine detail from your body and surroundings."
        motifs: [heron, wildflowers]
        insight:
          title: "First to smell the rain"
          body: "An ordinary walk gives you a lot for free: warm brick, a blackbird, someone’s cooking. The same openness lets in the humming fridge and the scratchy label. Whether it feels like richness or racket often depends on how tired you are."
        action:
          title: "Practise zooming in and out"
          body: "Rest your attention on one pleasant detail for a few breaths, then widen it to take in the whole place at once, then narrow it again. Being able to change the lens at will helps when a room has too much in it."
          goal: { title: "Narrow and widen my attention", category: mind, perWeek: 3 }

items:
  - { scale: observing, text: "I notice the weight of a cup or a key as I pick it up." }
  - { scale: describing, text: "Asked how I am, I know the exact answer, even if I only say ‘fine’." }
  - { scale: awareness, text: "I find my phone in my hand without having decided to pick it up.", reverse: true }
  - { scale: non-judging, text: "I can feel envious or petty without thinking less of myself." }
  - { scale: non-reactivity, text: "When a message annoys me, I let the annoyance settle before I answer." }
  - { scale: describing, text: "My moods are a blur that I can only call good or bad.", reverse: true }
  - { scale: observing, text: "I pick out the separate flavours in an everyday meal." }
  - { scale: non-judging, text: "I treat a bout of nerves as a personal failing.", reverse: true }
  - { scale: awareness, text: "During a simple chore, my mind stays with what my hands are doing." }
  - { scale: non-reactivity, text: "One unwelcome thought can run off with my next half hour.", reverse: true }
  - { scale: observing, text: "I catch small signals from my body, such as my shoulders tightening." }
  - { scale: awareness, text: "I realise that I have missed what someone just said to me.", reverse: true }
  - { scale: describing, text: "I can say which of two similar feelings I have, such as hurt or disappointment." }
  - { scale: non-reactivity, text: "I can feel a strong urge and wait for it to fade." }
  - { scale: non-judging, text: "An unkind thought leaves me feeling guilty, even though I never acted on it.", reverse: true }
  - { scale: awareness, text: "I give one thing my whole attention until it is time for the next." }
  - { scale: observing, text: "I spot little changes along routes that I know well." }
  - { scale: describing, text: "It takes me hours to work out what I was feeling in a conversation.", reverse: true }
  - { scale: non-judging, text: "I let myself be in whatever mood I woke up in." }
  - { scale: non-reactivity, text: "I can carry on calmly with a worry sitting in the background." }
