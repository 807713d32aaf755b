id: parent-child
version: 1
revision: 1
title: "Parent–child relationship"
area: family_love
access: premium
icon: balloon
minutes: 5
scoring: mean
lead: standout
purpose: "How things are between you and one child: the closeness, the friction, and how well supported you are as a parent."
audience: "Parents and carers who regularly spend time with a child aged 4 to 17."
instructions: "Keep the same child in mind throughout. Answer for how things have been lately, allowing for their age and needs. If you have more than one child, expect each relationship to come out differently."
recallPeriod: "last two months"
prompt: "Thinking of this child…"
answers:
  scale: likert5
  labels: ["Not at all true", "Slightly true", "Partly true", "Mostly true", "Completely true"]

evidence:
  level: research-based
  model: "Closeness and conflict · Pianta, 1992; parent’s role · Gerard, 1994"
  measures: "The bond between you and one child, how you handle daily life together, and how being a parent is for you."
  origin: "We wrote these questions ourselves. Three scales follow Pianta’s account of the child–parent bond, and six follow the areas of parenting described by Gerard."
  licence: "The questions are Tarn’s own. No published questionnaire is reproduced."
  reliability: "Not measured for these questions."
  sample: "None. Your family is not compared with others, and the bands are descriptions, not tested cut-offs."
  limits:
    - "This is one adult’s view of one child at one time. Your child might tell it differently."
    - "Age matters: young children usually need you nearer, and teenagers usually tell you less. The bands are the same for all ages."
    - "How much a child needs you near is hard to measure in a few questions, so hold that score lightly."
    - "Children show affection and communicate in different ways. The test says nothing about a child’s development or health."
  sources:
    - citation: "Driscoll & Pianta (2011). Mothers’ and fathers’ perceptions of conflict and closeness in parent-child relationships during early childhood. Journal of Early Childhood and Infant Psychology, 7."
      url: "https://scholar.google.com/scholar?q=Mothers%27+and+fathers%27+perceptions+of+conflict+and+closeness+in+parent-child+relationships+during+early+childhood"
    - citation: "Gerard (1994). Parent-Child Relationship Inventory: manual. Western Psychological Services."
      url: "https://scholar.google.com/scholar?q=Gerard+1994+Parent-Child+Relationship+Inventory+manual"

scales:
  - key: closeness
    name: "Closeness"
    group: "The bond between you"
    description: "How much warmth and ease there is between you and your child."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Missing closeness to your child"
        meaning: "Warm, easy moments with your child are scarce at present."
        motifs: [lantern, bridge]
        insight:
          title: "Missing someone who is right there"
          body: "You see another parent and child sharing a joke and feel a small ache. At home it is mostly meals and reminders. Distance can come with an age, an upheaval or two different natures, and a child who seems indifferent is often still watching to see whether you will keep trying."
        action:
          title: "Turn up and want nothing"
          body: "Spend ten minutes near your child while they do something they like. Bring a snack, and leave out questions, teaching and tidying. If you get little back, come again tomorrow anyway. It may take weeks, and the repetition is what they will believe."
          goal: { title: "Ten easy minutes near my child", category: love, perWeek: 5 }
      - id: middle
        from: 3
        label: "Close to your child in spells"
        meaning: "Real warmth is there, and it comes and goes with mood and circumstance."
        motifs: [bridge, wildflowers]
        insight:
          title: "The door opens at odd times"
          body: "Nothing all day, and then your child leans against you just as you were getting up to do the dishes. Closeness between you arrives on their timetable, often late and rarely when you planned it. Those inconvenient moments are a large part of the relationship."
        action:
          title: "Start a tiny ritual"
          body: "Give the warmth a regular place to show up: a silly handshake, toast together on Saturdays, the same song on the way home. Let your child help invent it, and keep it going even on days when you have fallen out."
          goal: { title: "Keep a small ritual with my child", category: love, perWeek: 3 }
      - id: high
        from: 4.25
        label: "A warm bond with your child"
        meaning: "You and your child enjoy each other, and you are where they come for comfort."
        motifs: [swans, campfire]
        insight:
          title: "A language of your own"
          body: "One word or one look can set you both off, and nobody else knows why. It may also be you who gets the tears after they have behaved beautifully elsewhere all day. Some children hold a hard day in until they are back with someone they trust."
        action:
          title: "Tell them a story about themselves"
          body: "Share a memory of your child that you treasure, from years ago or last Thursday, with all the details. Even those who groan tend to ask for it again. It shows them that you carry them around with you."
          goal: { title: "Share a fond memory with my child", category: love, perWeek: 1 }

  - key: conflict
    name: "Friction"
    group: "The bond between you"
    description: "How much of your time together goes on clashes and their aftermath."
    direction: higher-worse
    bands:
      - id: low
        from: 1
        label: "Few clashes with your child"
        meaning: "Disagreements between you are small and soon over."
        motifs: [jetty, wildflowers]
        insight:
          title: "Squalls that pass by teatime"
          body: "There is a grumble about bedtime or a huff about chores, and half an hour later neither of you remembers. You can ask for things without bracing first. Some of that is skill and some is a lucky fit, and both are worth enjoying."
        action:
          title: "Open the complaints desk"
          body: "An easy-going child can have grievances that never come up. Ask lightly, ‘If you could change one thing I do, what would it be?’ Hear the answer without defending yourself, and grant it if you reasonably can."
          goal: { title: "Ask my child what they would change", category: love, perWeek: 1 }
      - id: middle
        from: 2
        label: "A few familiar battles"
        meaning: "You get on much of the time, with some arguments that keep coming round."
        motifs: [reeds, windmill]
        insight:
          title: "You both know the script"
          body: "You say your line about the time, they say theirs about five more minutes, and the scene runs to its usual ending. Most of your friction probably comes from two or three such repeats. Since each line cues the next, either of you can change the ending."
        action:
          title: "Hold talks in peacetime"
          body: "Bring up one recurring battle when nobody is in it: ‘Mornings are no fun for either of us. What would help?’ Even a four-year-old will have ideas. Try one of theirs for a week, then compare notes."
          goal: { title: "Solve one battle with my child’s help", category: love, perWeek: 1 }
      - id: high
        from: 3.25
        label: "Often at odds with your child"
        meaning: "Clashes take up much of your time together and wear you both out."
        motifs: [cabin, bridge]
        insight:
          title: "Braced before a word is said"
          body: "Your shoulders rise at the sound of their footsteps, and theirs may do the same at yours. When two people expect a fight, even ‘Have you eaten?’ sounds like the start of one. You can love a child completely and still find them very hard to be with for a while."
        action:
          title: "Catch three things going right"
          body: "Each day, remark on three small things your child does well or simply without fuss, and let one minor fault pass. If the fights stay constant or anyone is getting hurt, ask the school or your doctor about family support."
          goal: { title: "Name three things my child did well", category: love, perWeek: 5 }

  - key: dependence
    name: "Needing you near"
    group: "The bond between you"
    description: "How much your child relies on your presence and reassurance. This varies a great deal with age and temperament."
    direction: neutral
    bands:
      - id: low
        from: 1
        label: "A child who ventures off"
        meaning: "Your child parts from you easily and needs little reassurance."
        motifs: [boat, birds]
        insight:
          title: "Not even a backward glance"
          body: "You are still waving and they have already gone in. It can leave you proud and very slightly redundant. Setting off easily often means that a child takes your being there for granted, in the best sense, though it can make their rare wobbles easy to miss."
        action:
          title: "Make something of the return"
          body: "Since goodbyes need so little of you, put the effort into hellos. When your child comes back, stop what you are doing, look up and be visibly glad, before any mention of shoes, homework or the time."
          goal: { title: "Greet my child with full attention", category: love, perWeek: 4 }
      - id: middle
        from: 2
        label: "A child who checks back"
        meaning: "Your child manages alone in familiar places and wants you close when things are new."
        motifs: [lighthouse, boat]
        insight:
          title: "Out and back, like a tide"
          body: "One week they want to do everything alone, and the next they are trailing you round the kitchen. A new class, a cold or a falling-out is usually somewhere behind it. Coming back to you for a while is how they get ready to go further."
        action:
          title: "Walk through what is coming"
          body: "Look at the week ahead for anything unfamiliar, and go over it with your child beforehand: who will be there, what happens first, when they will next see you. A clear picture can do some of the work that your presence does."
          goal: { title: "Preview the week with my child", category: love, perWeek: 1 }
      - id: high
        from: 3.5
        label: "A child who stays close"
        meaning: "Your child wants a great deal of your presence and finds partings hard."
        motifs: [swans, stepping-stones]
        insight:
          title: "Needed, every minute"
          body: "Whether it is a hand on your sleeve or a string of messages, you are seldom off duty. It is possible to be touched by that and to long for an hour alone. Some children simply warm up slowly, and many hold tighter after a change."
        action:
          title: "Practise short, certain goodbyes"
          body: "Arrange brief times apart, with someone they trust if they are young. Say when you will return, leave cheerfully without slipping away, and be on time. If worry keeps your child from school, sleep or friends, ask your doctor for advice."
          goal: { title: "Practise a short time apart", category: love, perWeek: 2 }

  - key: communication
    name: "Talking together"
    group: "Day to day"
    description: "How freely thoughts and worries pass between you and your child."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Hard to get your child talking"
        meaning: "You are often left guessing what your child thinks and feels."
        motifs: [stepping-stones, lantern]
        insight:
          title: "‘Fine.’ ‘Nothing.’ ‘Don’t know.’"
          body: "The less you hear, the more you ask, and the more it feels to your child like an interview. Many children cannot produce their day on request, especially face to face and straight after school. That does not mean they have no wish to be known by you."
        action:
          title: "Go first, and go sideways"
          body: "While you are walking, driving or cooking together, offer a small story from your own day, ideally one where you looked a bit foolish. Ask nothing afterwards. A comfortable silence gives your child somewhere to put a story of their own."
          goal: { title: "Tell my child a bit of my day", category: love, perWeek: 4 }
      - id: middle
        from: 2.75
        label: "Everyday chat with your child"
        meaning: "Ordinary chat flows, and the harder subjects come out slowly or in pieces."
        motifs: [bridge, birds]
        insight:
          title: "The big thing comes in a small parcel"
          body: "You hear plenty about lunch and who said what. Worries tend to arrive disguised, as a tummy ache or a casual question about ‘someone in my class’. Your child is trying the ice with one foot, and a quick solution from you can end the experiment."
        action:
          title: "Say it back and wait"
          body: "When your child mentions something with a feeling in it, repeat the gist in a mild voice: ‘So they started without you.’ Then stop. Hold any advice until they have added at least two more sentences."
          goal: { title: "Listen to my child before advising", category: love, perWeek: 3 }
      - id: high
        from: 4.25
        label: "Your child tells you things"
        meaning: "Your child brings you their thoughts, including the awkward ones."
        motifs: [campfire, birds]
        insight:
          title: "You get the confession first"
          body: "The broken thing, the bad mark and the startling question all come to you directly. That was earned on the occasions when you kept your face calm. One day they will keep more to themselves, and that will be growing up rather than anything you did."
        action:
          title: "Be careful with what they give you"
          body: "A talkative child supplies wonderful material for friends and relatives. Before retelling something, ask whether they mind, and abide by the answer. Explain the one exception: you will always get help if somebody might be unsafe."
          goal: { title: "Ask before retelling my child’s news", category: love, perWeek: 1 }

  - key: involvement
    name: "Time and involvement"
    group: "Day to day"
    description: "How much you take part in your child’s interests and daily world."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Little shared time lately"
        meaning: "You have been at the edge of your child’s daily world."
        motifs: [path, lantern]
        insight:
          title: "‘In a minute’ becomes bedtime"
          body: "Work, living arrangements or sheer tiredness take the hours, and you discover that the favourite thing you knew about was replaced months ago. Much of what keeps you away may be done for their sake. Happily, even a short time together can mean a lot when a child can count on it."
        action:
          title: "Book one slot you can keep"
          body: "Find twenty minutes in the week that nothing else can claim, in person or on a call. Tell your child when it is and let them decide what happens. Keep it modest enough that you never have to cancel."
          goal: { title: "Keep a weekly date with my child", category: love, perWeek: 1 }
      - id: middle
        from: 2.75
        label: "Juggling time with your child"
        meaning: "You are around for a lot, though your attention is frequently divided."
        motifs: [windmill, bridge]
        insight:
          title: "Plenty of hours, most of them logistics"
          body: "You fetch, feed, sign and remind, and say ‘Mm, lovely’ with one eye on a message. All of that is care. What gets squeezed is the useless time, when nothing is being achieved and your child has the whole of your face."
        action:
          title: "Upgrade something you already do"
          body: "No extra time is needed for this. Take one routine you share, such as breakfast or the trip to school, and do it with your phone out of reach and no talk of what has to be done next."
          goal: { title: "One phone-free routine with my child", category: love, perWeek: 4 }
      - id: high
        from: 4.25
        label: "Part of your child’s world"
        meaning: "You share a lot of your child’s time and know their enthusiasms from the inside."
        motifs: [balloon, campfire]
        insight:
          title: "An expert in things you never chose"
          body: "You know the characters, the league table or the lyrics, purely because someone you love does. To a child, interest in their thing feels the same as interest in them. It also gives you somewhere to meet on days when nothing else is going well."
        action:
          title: "Invite them into yours"
          body: "Let the traffic run the other way. Bring your child along to something you love, whether it is a recipe, a record or a muddy allotment, and give them a real part in it. They get to meet you as a person."
          goal: { title: "Share an interest of mine with my child", category: love, perWeek: 1 }

  - key: limits
    name: "Setting limits"
    group: "Day to day"
    description: "How confident and effective you feel when your child needs a boundary."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Limits feel out of reach"
        meaning: "Getting your child to cooperate often feels beyond you at the moment."
        motifs: [stepping-stones, lighthouse]
        insight:
          title: "Talking to the air"
          body: "You call out the same request five times and nothing in the room changes. After enough of that, anyone would begin to doubt themselves. Some children really are harder to steer than others, and giving instructions that land is a technique, which means that it can be picked up."
        action:
          title: "Closer, quieter, once"
          body: "Walk over, get your child’s attention and give one instruction as a statement: ‘Shoes on now, please.’ Stay there, pleasantly silent, for ten seconds. The moment they begin, tell them you have noticed."
          goal: { title: "Give one clear instruction up close", category: love, perWeek: 5 }
      - id: middle
        from: 2.75
        label: "Sets limits, then wonders"
        meaning: "You can draw a line, though you often question it afterwards."
        motifs: [reeds, cairn]
        insight:
          title: "Too strict? Too soft?"
          body: "On roads and seat belts you are immovable, and your child hardly argues. On screens, sweets and bedtimes you are less sure, and that is exactly where they push. Children have a fine ear for the difference between a decision and an opening offer."
        action:
          title: "Settle it with yourself first"
          body: "Take one grey area and, away from your child, finish the sentence ‘In our home we do it this way because…’ If you cannot finish it, drop the rule. If you can, you will sound different next time."
          goal: { title: "Get clear on the reason for one limit", category: growth, perWeek: 1 }
      - id: high
        from: 4
        label: "Calmly in charge"
        meaning: "You set limits with confidence, and your child mostly accepts them."
        motifs: [lighthouse, tree]
        insight:
          title: "You seldom need volume"
          body: "When you say it is time to go, there may be a groan, but coats get fetched. Your child’s displeasure does not make you feel that you have done wrong. With the question of who decides already settled, the two of you have more room for fun."
        action:
          title: "Grant an appeal"
          body: "Secure authority can afford to be persuaded. When your child objects politely and has a point, change your mind and say which argument did it. They find out that reasons get further than noise."
          goal: { title: "Let my child make their case", category: love, perWeek: 1 }

  - key: autonomy
    name: "Letting them grow"
    group: "Day to day"
    description: "How comfortable you are as your child becomes a separate person."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Finds letting go hard"
        meaning: "Your child’s steps away from you bring more worry or sadness than pleasure."
        motifs: [cabin, birds]
        insight:
          title: "Every first is also a last"
          body: "They want to do it without you, and something in your chest objects. Raising a child involves a long series of small losses that nobody sends a card for. The feeling deserves some kindness. It only causes trouble when your child starts holding back to spare you."
        action:
          title: "Take the pang to another adult"
          body: "When your child moves a step away, give them the smile and tell the rest to a friend, ideally one with older children. Ask what they have come to enjoy about the later stages. There is more ahead than you may think."
          goal: { title: "Talk to a friend about letting go", category: social, perWeek: 1 }
      - id: middle
        from: 3
        label: "Letting go by inches"
        meaning: "You welcome your child’s independence, usually a little after they are ready for it."
        motifs: [stepping-stones, boat]
        insight:
          title: "Your picture is six months old"
          body: "Someone mentions what your child does at school or at a friend’s house, and you think, ‘They can do that?’ You are willing enough to hand things over. Children just change faster than household habits, so you are sometimes looking after the person they were last spring."
        action:
          title: "Retire from one job"
          body: "Name something you still do for your child out of habit, such as packing a bag or ordering their food. Do it together once, watch once, then make it officially theirs, along with the right to do it differently."
          goal: { title: "Leave one job to my child", category: love, perWeek: 3 }
      - id: high
        from: 4.25
        label: "Enjoys your child’s independence"
        meaning: "You take real pleasure in your child having a mind and a life of their own."
        motifs: [birds, balloon]
        insight:
          title: "Curious who they will turn out to be"
          body: "Your child comes home with a taste or an opinion that certainly did not come from you, and you are delighted. They need not choose between being themselves and pleasing you. That tends to make home an easy place to come back to."
        action:
          title: "Allow a day of being little"
          body: "Even a proudly independent child sometimes wants looking after. Now and then, do something they are perfectly able to do alone: make the hot drink, dry their hair, read aloud. Growing up is easier when it is allowed to pause."
          goal: { title: "Give my child some extra looking after", category: love, perWeek: 1 }

  - key: enjoyment
    name: "Enjoying parenthood"
    group: "You as a parent"
    description: "How much pleasure and meaning you are finding in raising this child."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Parenting feels heavy just now"
        meaning: "There is much more duty than pleasure in parenting for you just now."
        motifs: [cabin, lantern]
        insight:
          title: "Counting the hours until bedtime"
          body: "You do what has to be done and wait to feel what other parents appear to feel. Few people admit to this, so it seems rarer than it is. Enjoyment is often the first thing to go when someone is depleted, and its absence is no measure of your love."
        action:
          title: "Look after the person doing it all"
          body: "Claim half an hour for something you liked before you were anyone’s parent, and do no chores in it. If the flatness has spread to most of life, or has lasted for weeks, let your doctor know. It can get better."
          goal: { title: "Half an hour off from being a parent", category: mind, perWeek: 2 }
      - id: middle
        from: 3
        label: "Joy between the chores"
        meaning: "Parenting gives you lovely moments, spaced out by a good deal of grind."
        motifs: [wildflowers, windmill]
        insight:
          title: "Best appreciated when they are asleep"
          body: "You spend the evening longing for some peace, then use it to look at photographs of them. The good moments are real, but they last seconds and the laundry lasts all day, so by night the laundry is what you remember."
        action:
          title: "Keep one line a day"
          body: "Save the best thing your child said or did today in a single sentence. Knowing that you will need one makes you watch for it, and in a year you will own something you would rescue from a fire."
          goal: { title: "Save a good moment with my child", category: mind, perWeek: 4 }
      - id: high
        from: 4.25
        label: "Delights in being a parent"
        meaning: "Raising this child is one of the real pleasures of your life."
        motifs: [wildflowers, waterfall]
        insight:
          title: "It shows on your face"
          body: "You find yourself telling people what your child said at breakfast, whether or not they asked. A child can tell the difference between being looked after and being enjoyed. Yours is getting regular evidence that they are good company, without having to achieve anything for it."
        action:
          title: "Lend some of it out"
          body: "Think of a parent who is having a harder year. Tell them something you honestly like about their child, or take both children for an hour. Seeing their own through fond eyes can do more than any advice."
          goal: { title: "Encourage another parent", category: social, perWeek: 1 }

  - key: backup
    name: "Support for you"
    group: "You as a parent"
    description: "How much practical and emotional help you have in raising your child."
    direction: higher-better
    bands:
      - id: low
        from: 1
        label: "Parenting with little backup"
        meaning: "Nearly all the work and worry of raising your child lands on you."
        motifs: [lantern, campfire]
        insight:
          title: "You cannot afford to be ill"
          body: "If the school rings, it rings you. There is nobody to hand over to, and perhaps nobody to tell about it afterwards. When your temper or your energy runs out, remember that you are covering a job that has usually been spread across several adults."
        action:
          title: "Add one name to the list"
          body: "Make a small move towards another adult: swap numbers with a parent from your child’s class, or ask the school or library what there is locally for families. Offering a favour first can make it easier to ask for one later."
          goal: { title: "Make contact with another parent", category: social, perWeek: 1 }
      - id: middle
        from: 2.5
        label: "Backup for emergencies"
        meaning: "People would help in a crisis, while the ordinary load stays mostly with you."
        motifs: [bridge, cairn]
        insight:
          title: "Saving up your favours"
          body: "There are people who would come at midnight if you rang from the hospital. Being merely worn out never seems a good enough reason to call them. So the help exists and goes unused, and those who said ‘any time’ assume that you are managing."
        action:
          title: "Set up a standing swap"
          body: "Turn an occasional favour into a fixture: you do Tuesday’s lift and they do Thursday’s, or a relative takes the same hour each weekend. Once it is routine, nobody has to ask or be desperate first."
          goal: { title: "Share one regular childcare job", category: social, perWeek: 1 }
      - id: high
        from: 4
        label: "Well backed as a parent"
        meaning: "You have people who share the work of parenting and listen to the worries."
        motifs: [campfire, tree]
        insight:
          title: "Someone else knows the shoe size"
          body: "You can say ‘I’ve had enough, you take over’ and somebody will. A good deal of what looks like patience in a parent is really this. Your child gains twice, from a less frazzled you and from having other adults who know them well."
        action:
          title: "Tell a helper what they made possible"
          body: "Regular help is the kind that most easily goes unthanked. Let one of your people know what you did with the hour they gave you, or pass on something fond that your child said about them."
          goal: { title: "Thank someone who helps with my child", category: social, perWeek: 1 }

items:
  - { scale: closeness, text: "We have jokes or little rituals that belong just to us." }
  - { scale: involvement, text: "Most weeks we do something together purely for fun." }
  - { scale: conflict, text: "Simple requests turn into arguments between us." }
  - { scale: backup, text: "Someone would take over for a few hours if I needed a break." }
  - { scale: communication, text: "I hear about my child’s day without having to dig." }
  - { scale: autonomy, text: "I enjoy seeing my child develop tastes that differ from mine." }
  - { scale: dependence, text: "My child wants me close by in order to try anything new." }
  - { scale: limits, text: "When I say it is time to stop, my child generally stops." }
  - { scale: enjoyment, text: "I look forward to the time I have with my child." }
  - { scale: conflict, text: "I find myself bracing for the next clash." }
  - { scale: closeness, text: "My company helps my child feel better after a bad day." }
  - { scale: backup, text: "The worry of raising my child rests on me alone.", reverse: true }
  - { scale: involvement, text: "I could talk for five minutes about my child’s latest enthusiasm." }
  - { scale: dependence, text: "Goodbyes are hard for my child, even for a few hours apart." }
  - { scale: communication, text: "When something is troubling my child, I am left to guess what.", reverse: true }
  - { scale: enjoyment, text: "Parenting feels like one long list of chores.", reverse: true }
  - { scale: autonomy, text: "It hurts when my child wants to do something without me.", reverse: true }
  - { scale: limits, text: "I feel at a loss when my child pushes against a rule.", reverse: true }
  - { scale: closeness, text: "It feels as if there is a wall between us.", reverse: true }
  - { scale: involvement, text: "Other demands crowd out my time with my child.", reverse: true }
  - { scale: conflict, text: "Our disagreements blow over quickly.", reverse: true }
  - { scale: communication, text: "My child can own up to me about a mistake." }
  - { scale: backup, text: "There is an adult I can be honest with about my worst parenting days." }
  - { scale: dependence, text: "My child settles happily into things without me there.", reverse: true }
  - { scale: limits, text: "I can keep to a decision while my child is cross with me." }
  - { scale: enjoyment, text: "Something about my child makes me smile on most days." }
  - { scale: autonomy, text: "I gladly hand over new responsibilities as my child becomes ready." }
  - { scale: conflict, text: "A bad mood between us can spoil a whole day." }
  - { scale: involvement, text: "My child regularly gets a stretch of my full attention." }
  - { scale: dependence, text: "My child keeps checking where I am or when I will be back." }
  - { scale: backup, text: "I get enough practical help with the everyday work of parenting." }
  - { scale: autonomy, text: "I catch myself treating my child as younger than they are.", reverse: true }
  - { scale: communication, text: "We can talk about awkward or sad things together." }
  - { scale: limits, text: "My child knows which things I will always say no to." }
  - { scale: enjoyment, text: "Raising this child feels rewarding, even in a tiring week." }
  - { scale: closeness, text: "In their own way, my child shows that they like being with me." }
